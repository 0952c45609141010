import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/controls/Button';
import {Chip, ChipGroup} from '../../components/controls/Chip';
import {DateRangePicker} from '../../components/controls/DateRangePicker';
import {SegmentedControl} from '../../components/controls/SegmentedControl';
import {Dialog} from '../../components/feedback/Dialog';
import {TagPicker} from '../../components/records/TagPicker';
import {useLocale} from '../../contexts/LocaleContext';
import type {Tag} from '../../domain/records/Annotation';
import {getTrailingRange, toLocalDate} from '../../domain/time/localDate';
import type {HistoryFilter} from '../../storage/historyRepository';
import {SPACING} from '../../theme/layoutTokens';

const RECORD_TYPES = ['all', 'reading', 'session'] as const;
const INITIAL_RANGE_DAY_COUNT = 30;

type Props = {filter: HistoryFilter; onChange: (filter: HistoryFilter) => void};

export function HistoryFilters({filter, onChange}: Props) {
  const {t, formatTag} = useLocale();
  const [isTagDialogOpen, setIsTagDialogOpen] = useState(false);

  function toggleDateRange() {
    const initialRange = getTrailingRange(
      toLocalDate(Date.now()),
      INITIAL_RANGE_DAY_COUNT,
    );
    onChange({...filter, dateRange: filter.dateRange ? null : initialRange});
  }

  function selectTag(tag: Tag | null) {
    setIsTagDialogOpen(false);
    const isSelected =
      tag?.kind === filter.tag?.kind && tag?.value === filter.tag?.value;
    onChange({...filter, tag: isSelected ? null : tag});
  }

  return (
    <View style={styles.filters}>
      <SegmentedControl
        label={t('history.type')}
        values={RECORD_TYPES}
        selectedValue={filter.recordType}
        formatValue={recordType => t(`history.types.${recordType}`)}
        onSelect={recordType => onChange({...filter, recordType})}
      />
      <ChipGroup>
        <Chip
          role="checkbox"
          icon="calendar"
          text={t('history.dates')}
          isSelected={filter.dateRange !== null}
          onPress={toggleDateRange}
        />
        <Chip
          role="button"
          icon="tag-outline"
          text={filter.tag ? formatTag(filter.tag) : t('history.tag')}
          isSelected={filter.tag !== null}
          onPress={() => setIsTagDialogOpen(true)}
        />
      </ChipGroup>
      {filter.dateRange && (
        <DateRangePicker
          range={filter.dateRange}
          onChange={dateRange => onChange({...filter, dateRange})}
        />
      )}
      {isTagDialogOpen && (
        <Dialog
          title={t('history.tagTitle')}
          onDismiss={() => setIsTagDialogOpen(false)}>
          <TagPicker
            selectedTags={
              filter.tag ? {[filter.tag.kind]: filter.tag.value} : {}
            }
            onPress={selectTag}
          />
          <Button
            label={t('history.anyTag')}
            variant="secondary"
            onPress={() => selectTag(null)}
          />
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({filters: {gap: SPACING.sm}});

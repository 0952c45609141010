import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useLocale} from '../../contexts/LocaleContext';
import {
  isScaleKind,
  type Tag,
  TAG_KINDS,
  TAG_VALUES,
  type Tags,
} from '../../domain/records/Annotation';
import {AppText} from '../AppText';
import {Chip, ChipGroup} from '../controls/Chip';

// The chips wrap below their label when the two do not fit in one row.
const LABEL_WIDTH = 88;
const CHIPS_WIDTH = 234;

type Props = {selectedTags: Tags; onPress: (tag: Tag) => void};

export function TagPicker({selectedTags, onPress}: Props) {
  const {t, formatTag} = useLocale();
  const {fontScale} = useWindowDimensions();
  return TAG_KINDS.map(kind => (
    <View key={kind} style={styles.row}>
      <View style={[styles.label, {flexBasis: LABEL_WIDTH * fontScale}]}>
        <AppText variant="label">{t(`tags.kinds.${kind}`)}</AppText>
        {isScaleKind(kind) && (
          <AppText variant="caption" color="textSecondary">
            {t(`tags.scales.${kind}`)}
          </AppText>
        )}
      </View>
      <View style={styles.chips}>
        <ChipGroup>
          {TAG_VALUES[kind].map(value => (
            <Chip
              key={value}
              role="checkbox"
              text={t(`tags.values.${value}`)}
              label={formatTag({kind, value})}
              isSelected={selectedTags[kind] === value}
              onPress={() => onPress({kind, value})}
            />
          ))}
        </ChipGroup>
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center'},
  label: {flexGrow: 1},
  chips: {flexGrow: 3, flexBasis: CHIPS_WIDTH},
});

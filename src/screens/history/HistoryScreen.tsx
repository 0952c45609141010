import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useMemo, useState} from 'react';
import {FlatList, type ListRenderItemInfo} from 'react-native';
import {Button} from '../../components/controls/Button';
import {IconButton} from '../../components/controls/IconButton';
import {ErrorNotice} from '../../components/feedback/ErrorNotice';
import {Spinner} from '../../components/feedback/Spinner';
import {StatusCard} from '../../components/feedback/StatusCard';
import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {screenStyles} from '../../components/layout/ScreenScrollView';
import {useLocale} from '../../contexts/LocaleContext';
import {useRecordStore} from '../../contexts/RecordStoreContext';
import {useObservableState} from '../../hooks/useObservableState';
import type {StackScreenProps} from '../../navigation/routes';
import {
  EMPTY_HISTORY_FILTER,
  type HistoryEntry,
} from '../../storage/historyRepository';
import {HistoryPager} from '../../tasks/queries/HistoryPager';
import {HistoryFilters} from './HistoryFilters';
import {HistoryRow} from './HistoryRow';

function renderEntry({item}: ListRenderItemInfo<HistoryEntry>) {
  return <HistoryRow entry={item} />;
}

function getEntryKey({record}: HistoryEntry): string {
  return record.id;
}

type EmptyCardProps = {isFiltered: boolean; onClearFilters: () => void};

function EmptyHistoryCard({isFiltered, onClearFilters}: EmptyCardProps) {
  const {t} = useLocale();
  return isFiltered ? (
    <StatusCard
      icon="filter-off-outline"
      title={t('history.noMatchTitle')}
      message={t('history.noMatchMessage')}>
      <Button
        label={t('history.clearFilters')}
        variant="secondary"
        onPress={onClearFilters}
      />
    </StatusCard>
  ) : (
    <StatusCard
      icon="history"
      title={t('history.emptyTitle')}
      message={t('history.emptyMessage')}
    />
  );
}

export function HistoryScreen({navigation}: StackScreenProps<'History'>) {
  const {t} = useLocale();
  const [filter, setFilter] = useState(EMPTY_HISTORY_FILTER);
  const store = useRecordStore();
  const pager = useMemo(() => new HistoryPager(store, filter), [store, filter]);
  const {status, entries, hasMore} = useObservableState(pager);
  useFocusEffect(
    useCallback(() => {
      pager.reloadEntries();
      return store.subscribe(pager.reloadEntries);
    }, [store, pager]),
  );

  const isFiltered =
    filter.recordType !== 'all' ||
    filter.dateRange !== null ||
    filter.tag !== null;
  return (
    <ScreenLayout
      title={t('history.title')}
      backButton="back"
      headerRight={
        <IconButton
          icon="export-variant"
          label={t('export.title')}
          onPress={() => navigation.navigate('Export')}
        />
      }
      footer={
        status === 'failed' && (
          <ErrorNotice
            message={t('errors.loadFailed')}
            onRetry={pager.retryLoad}
          />
        )
      }
      isScrollable={false}>
      <FlatList
        testID="history-list"
        data={entries}
        renderItem={renderEntry}
        keyExtractor={getEntryKey}
        onEndReached={hasMore ? pager.loadNextPage : null}
        // In viewport heights. The default is 2 px, at which scrolling stalls.
        onEndReachedThreshold={2}
        contentContainerStyle={screenStyles.content}
        ListHeaderComponent={
          <HistoryFilters filter={filter} onChange={setFilter} />
        }
        ListEmptyComponent={
          status === 'loaded' ? (
            <EmptyHistoryCard
              isFiltered={isFiltered}
              onClearFilters={() => setFilter(EMPTY_HISTORY_FILTER)}
            />
          ) : null
        }
        ListFooterComponent={status === 'loading' ? <Spinner /> : null}
      />
    </ScreenLayout>
  );
}

import {useState} from 'react';
import {FlatList, type ListRenderItemInfo} from 'react-native';
import {Button} from '../../components/controls/Button';
import {IconButton} from '../../components/controls/IconButton';
import {ErrorNotice} from '../../components/feedback/ErrorNotice';
import {QueryView} from '../../components/feedback/QueryView';
import {StatusCard} from '../../components/feedback/StatusCard';
import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {screenStyles} from '../../components/layout/ScreenScrollView';
import {useLocale} from '../../contexts/LocaleContext';
import type {StackScreenProps} from '../../navigation/routes';
import {
  EMPTY_HISTORY_FILTER,
  type HistoryEntry,
} from '../../storage/historyRepository';
import {HistoryFilters} from './HistoryFilters';
import {HistoryRow} from './HistoryRow';
import {useHistoryPages} from './useHistoryPages';

function renderEntry({item}: ListRenderItemInfo<HistoryEntry>) {
  return <HistoryRow entry={item} />;
}

function getEntryKey({record}: HistoryEntry): string {
  return record.id;
}

export function HistoryScreen({navigation}: StackScreenProps<'History'>) {
  const {t} = useLocale();
  const [filter, setFilter] = useState(EMPTY_HISTORY_FILTER);
  const {query, nextPageAction} = useHistoryPages(filter);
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
      isScrollable={false}>
      <FlatList
        testID="history-list"
        data={query.status === 'loaded' ? query.data.entries : null}
        renderItem={renderEntry}
        keyExtractor={getEntryKey}
        onEndReached={() => nextPageAction.runAction()}
        // In viewport heights. The default is 2 px, at which scrolling stalls.
        onEndReachedThreshold={2}
        contentContainerStyle={screenStyles.content}
        ListHeaderComponent={
          <HistoryFilters filter={filter} onChange={setFilter} />
        }
        ListEmptyComponent={
          <QueryView query={query}>
            {() =>
              isFiltered ? (
                <StatusCard
                  icon="filter-off-outline"
                  title={t('history.noMatchTitle')}
                  message={t('history.noMatchMessage')}>
                  <Button
                    label={t('history.clearFilters')}
                    variant="secondary"
                    onPress={() => setFilter(EMPTY_HISTORY_FILTER)}
                  />
                </StatusCard>
              ) : (
                <StatusCard
                  icon="history"
                  title={t('history.emptyTitle')}
                  message={t('history.emptyMessage')}
                />
              )
            }
          </QueryView>
        }
        ListFooterComponent={
          nextPageAction.status === 'failed' ? (
            <ErrorNotice
              message={t('errors.loadFailed')}
              onRetry={nextPageAction.retryAction}
            />
          ) : null
        }
      />
    </ScreenLayout>
  );
}

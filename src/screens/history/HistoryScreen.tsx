import {FlatList, type ListRenderItemInfo} from 'react-native';
import {ErrorNotice} from '../../components/feedback/ErrorNotice';
import {QueryView} from '../../components/feedback/QueryView';
import {StatusCard} from '../../components/feedback/StatusCard';
import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {screenStyles} from '../../components/layout/ScreenScrollView';
import {useLocale} from '../../contexts/LocaleContext';
import {
  EMPTY_HISTORY_FILTER,
  type HistoryEntry,
} from '../../storage/historyRepository';
import {HistoryRow} from './HistoryRow';
import {useHistoryPages} from './useHistoryPages';

function renderEntry({item}: ListRenderItemInfo<HistoryEntry>) {
  return <HistoryRow entry={item} />;
}

function getEntryKey({record}: HistoryEntry): string {
  return record.id;
}

export function HistoryScreen() {
  const {t} = useLocale();
  const {query, nextPageAction} = useHistoryPages(EMPTY_HISTORY_FILTER);
  return (
    <ScreenLayout
      title={t('history.title')}
      backButton="back"
      isScrollable={false}>
      <FlatList
        testID="history-list"
        data={query.status === 'loaded' ? query.data.entries : null}
        renderItem={renderEntry}
        keyExtractor={getEntryKey}
        onEndReached={() => nextPageAction.run()}
        contentContainerStyle={screenStyles.content}
        ListEmptyComponent={
          <QueryView query={query}>
            {() => (
              <StatusCard
                icon="history"
                title={t('history.emptyTitle')}
                message={t('history.emptyMessage')}
              />
            )}
          </QueryView>
        }
        ListFooterComponent={
          nextPageAction.status === 'failed' ? (
            <ErrorNotice
              message={t('errors.loadFailed')}
              onRetry={nextPageAction.retry}
            />
          ) : null
        }
      />
    </ScreenLayout>
  );
}

import {useCallback, useEffect, useRef, useState} from 'react';
import {useRecordStore} from '../../contexts/RecordStoreContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {type QueryState, useRecordQuery} from '../../hooks/useRecordQuery';
import {
  type HistoryFilter,
  type HistoryPage,
  listHistoryPage,
} from '../../storage/historyRepository';

const PAGE_SIZE = 30;

/** Loads History a page at a time. filter must be memoized. */
export function useHistoryPages(filter: HistoryFilter) {
  const store = useRecordStore();
  // A rerun reloads this many entries, which preserves the scroll position.
  const loadedCountRef = useRef(PAGE_SIZE);
  useEffect(() => {
    loadedCountRef.current = PAGE_SIZE;
  }, [filter]);
  const baseQuery = useRecordQuery(
    useCallback(
      () => listHistoryPage(store, filter, loadedCountRef.current),
      [store, filter],
    ),
  );

  // Appended pages are valid only for the query result that they extend.
  const [extension, setExtension] = useState<{
    base: HistoryPage;
    data: HistoryPage;
  } | null>(null);
  const query: QueryState<HistoryPage> =
    baseQuery.status === 'loaded' && extension?.base === baseQuery.data
      ? {status: 'loaded', data: extension.data}
      : baseQuery;

  const nextPageAction = useAsyncAction(async () => {
    if (
      baseQuery.status !== 'loaded' ||
      query.status !== 'loaded' ||
      !query.data.hasMore
    ) {
      return;
    }
    const page = await listHistoryPage(
      store,
      filter,
      PAGE_SIZE,
      query.data.entries.at(-1)?.record,
    );
    const entries = [...query.data.entries, ...page.entries];
    loadedCountRef.current = entries.length;
    setExtension({
      base: baseQuery.data,
      data: {entries, hasMore: page.hasMore},
    });
  });

  return {query, nextPageAction};
}

import {
  type HistoryFilter,
  type HistoryPage,
  listHistoryPage,
} from '../../storage/historyRepository';
import type {RecordStore} from '../../storage/RecordStore';
import {logError} from '../../utils/logError';
import {ObservableState} from '../../utils/ObservableState';
import {SerialQueue} from '../../utils/SerialQueue';

const PAGE_SIZE = 30;

type HistoryPagerState = HistoryPage & {
  status: 'loading' | 'loaded' | 'failed';
};

/** Loads the History entries that match one filter, a page at a time. */
export class HistoryPager extends ObservableState<HistoryPagerState> {
  private readonly loadQueue = new SerialQueue();

  constructor(
    private readonly store: RecordStore,
    private readonly filter: HistoryFilter,
  ) {
    super({status: 'loading', entries: [], hasMore: false});
  }

  /** Reloads as many entries as are loaded, which preserves the scroll position. */
  reloadEntries = (): Promise<void> =>
    this.replacePage(({entries}) =>
      listHistoryPage(
        this.store,
        this.filter,
        Math.max(entries.length, PAGE_SIZE),
      ),
    );

  loadNextPage = (): Promise<void> =>
    this.replacePage(async ({entries}) => {
      const page = await listHistoryPage(
        this.store,
        this.filter,
        PAGE_SIZE,
        entries.at(-1)?.record,
      );
      return {...page, entries: [...entries, ...page.entries]};
    });

  retryLoad = (): Promise<void> => this.reloadEntries().then(this.loadNextPage);

  private replacePage(
    loadPage: (currentPage: HistoryPage) => Promise<HistoryPage>,
  ): Promise<void> {
    return this.loadQueue.enqueueJob(async () => {
      try {
        this.setState({...(await loadPage(this.getState())), status: 'loaded'});
      } catch (error) {
        logError(error);
        this.setState({...this.getState(), status: 'failed'});
      }
    });
  }
}

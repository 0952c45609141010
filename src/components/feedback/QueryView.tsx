import type {ReactNode} from 'react';
import {useLocale} from '../../contexts/LocaleContext';
import type {QueryState} from '../../hooks/useRecordQuery';
import {CenteredContent} from '../layout/CenteredContent';
import {ErrorNotice} from './ErrorNotice';
import {Spinner} from './Spinner';

type Props<Data> = {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
};

/** Renders the loading and error states of `query`, or `children` with its data. */
export function QueryView<Data>({query, children}: Props<Data>) {
  const {t} = useLocale();
  switch (query.status) {
    case 'loading':
      return (
        <CenteredContent>
          <Spinner />
        </CenteredContent>
      );
    case 'failed':
      return (
        <ErrorNotice
          message={t('errors.loadFailed')}
          onRetry={query.retryQuery}
        />
      );
    case 'loaded':
      return children(query.data);
  }
}

import {useLocale} from '../../contexts/LocaleContext';
import {Button} from '../controls/Button';
import {CenteredContent} from '../layout/CenteredContent';
import {ScreenLayout} from '../layout/ScreenLayout';
import {StatusCard} from './StatusCard';

type Props = {kind: 'launch' | 'crash'; onRetry: () => void};

/** Replaces the navigator after an error that no screen can handle. */
export function ErrorScreen({kind, onRetry}: Props) {
  const {t} = useLocale();
  return (
    <ScreenLayout
      footer={
        <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
      }>
      <CenteredContent>
        <StatusCard
          icon="alert-circle-outline"
          title={t(`errors.${kind}Title`)}
          message={t(`errors.${kind}Message`)}
        />
      </CenteredContent>
    </ScreenLayout>
  );
}

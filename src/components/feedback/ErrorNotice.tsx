import {useLocale} from '../../contexts/LocaleContext';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {AppText} from '../AppText';
import {Button} from '../controls/Button';
import {Icon} from '../Icon';
import {Card} from '../layout/Card';
import {Row} from '../layout/Row';

type Props = {message: string; retryLabel?: string; onRetry: () => void};

export function ErrorNotice({message, retryLabel, onRetry}: Props) {
  const {t} = useLocale();
  useAnnouncement(message);
  return (
    <Card role="alert">
      <Row>
        <Icon name="alert-circle-outline" color="error" />
        <AppText variant="label" color="error">
          {message}
        </AppText>
      </Row>
      <Button
        label={retryLabel ?? t('common.retry')}
        icon="refresh"
        variant="secondary"
        onPress={onRetry}
      />
    </Card>
  );
}

import {Button} from '../../components/controls/Button';
import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {SessionReport} from '../../components/records/SessionReport';
import {useLocale} from '../../contexts/LocaleContext';
import type {StackScreenProps} from '../../navigation/routes';

export function SessionSummaryScreen({
  navigation,
  route,
}: StackScreenProps<'SessionSummary'>) {
  const {t} = useLocale();
  return (
    <ScreenLayout
      title={t('summary.title')}
      backButton="close"
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}>
      <SessionReport sessionId={route.params.sessionId} />
    </ScreenLayout>
  );
}

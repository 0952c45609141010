import {useNavigation} from '@react-navigation/native';
import {useLocale} from '../contexts/LocaleContext';
import {useSettings} from '../contexts/SettingsContext';
import {createProtocolPlan} from '../domain/breathing/SessionPlan';
import {getSelectedDurationMin} from '../domain/settings/Settings';
import {joinDetails} from '../i18n/textFormat';

/** The protocol and duration that are selected on Breathe. */
export function useSelectedSession(): {
  description: string;
  startSession: () => void;
} {
  const {t, formatMinutes} = useLocale();
  const navigation = useNavigation();
  const {settings} = useSettings();
  const {protocolId} = settings;
  const durationMin = getSelectedDurationMin(settings);
  return {
    description: joinDetails(
      t(`sessionNames.${protocolId}`),
      formatMinutes(durationMin),
    ),
    startSession: () =>
      navigation.navigate('SessionPlayer', {
        plan: createProtocolPlan(protocolId, durationMin),
      }),
  };
}

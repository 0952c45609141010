import {useNavigation} from '@react-navigation/native';
import {Button} from '../../components/controls/Button';
import {useLocale} from '../../contexts/LocaleContext';
import {usePairedStrap} from '../../hooks/useStrap';
import {useStrapNavigation} from '../../hooks/useStrapNavigation';

export function HomeActions({hasRecords}: {hasRecords: boolean}) {
  const {t} = useLocale();
  const navigation = useNavigation();
  const openStrapScreen = useStrapNavigation();
  const pairedStrap = usePairedStrap();
  const openBreathe = () => navigation.navigate('Tabs', {screen: 'Breathe'});
  const openMeasure = () => openStrapScreen('Measure');

  if (hasRecords) {
    return (
      <>
        <Button
          label={t('measure.title')}
          icon="heart-pulse"
          onPress={openMeasure}
        />
        <Button
          label={t('home.breathe')}
          icon="weather-windy"
          variant="secondary"
          onPress={openBreathe}
        />
      </>
    );
  }
  return (
    <>
      <Button
        label={t('home.startBreathing')}
        icon="weather-windy"
        onPress={openBreathe}
      />
      {pairedStrap ? (
        <Button
          label={t('measure.title')}
          icon="heart-pulse"
          variant="secondary"
          onPress={openMeasure}
        />
      ) : (
        <Button
          label={t('sensor.pair')}
          icon="bluetooth"
          variant="secondary"
          onPress={() => navigation.navigate('Sensor')}
        />
      )}
    </>
  );
}

import {useNavigation} from '@react-navigation/native';
import {Button} from '../../components/controls/Button';
import {Row} from '../../components/layout/Row';
import {useLocale} from '../../contexts/LocaleContext';
import {useSelectedSession} from '../../hooks/useSelectedSession';
import {usePairedStrap} from '../../hooks/useStrap';
import {useStrapNavigation} from '../../hooks/useStrapNavigation';

export type HomeLayout = 'empty' | 'breathing' | 'readiness';

export function HomeActions({layout}: {layout: HomeLayout}) {
  const {t} = useLocale();
  const navigation = useNavigation();
  const openStrapScreen = useStrapNavigation();
  const pairedStrap = usePairedStrap();
  const {description, startSession} = useSelectedSession();
  const breatheProps = {
    icon: 'weather-windy',
    onPress: () => navigation.navigate('Tabs', {screen: 'Breathe'}),
  } as const;
  const measureProps = {
    label: t('measure.title'),
    icon: 'heart-pulse',
    onPress: () => openStrapScreen('Measure'),
  } as const;

  switch (layout) {
    case 'readiness':
      return (
        <Row isJustified>
          <Button
            {...breatheProps}
            label={t('home.breathe')}
            variant="secondary"
            isFlexible
          />
          <Button {...measureProps} isFlexible />
        </Row>
      );
    case 'breathing':
      return (
        <>
          <Button
            label={description}
            accessibilityLabel={`${t('common.start')}, ${description}`}
            icon="play"
            onPress={startSession}
          />
          <Button {...measureProps} variant="secondary" />
        </>
      );
    case 'empty':
      return (
        <>
          <Button {...breatheProps} label={t('home.startBreathing')} />
          {pairedStrap ? (
            <Button {...measureProps} variant="secondary" />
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
}

import {StyleSheet} from 'react-native';
import {version} from '../../../app.json';
import licenses from '../../assets/licenses.json';
import {AppText} from '../../components/AppText';
import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {WellnessNotice} from '../../components/WellnessNotice';
import {useLocale} from '../../contexts/LocaleContext';
import {SPACING} from '../../theme/layoutTokens';
import {LicenseCard} from './LicenseCard';
import {PrivacyPolicyCard} from './PrivacyPolicyCard';

function SectionHeading({text}: {text: string}) {
  return (
    <AppText role="heading" variant="heading" style={styles.heading}>
      {text}
    </AppText>
  );
}

export function AboutScreen() {
  const {t} = useLocale();
  return (
    <ScreenLayout title={t('about.title')} backButton="back">
      <AppText color="textSecondary">
        {t('settings.version', {version})}
      </AppText>
      <SectionHeading text={t('settings.notice')} />
      <WellnessNotice />
      <SectionHeading text={t('about.privacyPolicy')} />
      <PrivacyPolicyCard />
      <SectionHeading text={t('about.licenses')} />
      {licenses.map(license => (
        <LicenseCard key={license.name} {...license} />
      ))}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({heading: {marginTop: SPACING.sm}});

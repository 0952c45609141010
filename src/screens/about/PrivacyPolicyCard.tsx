import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/layout/Card';
import {useLocale} from '../../contexts/LocaleContext';

const SECTION_KEYS = [
  'collection',
  'storage',
  'permissions',
  'sharing',
  'deletion',
] as const;

export function PrivacyPolicyCard() {
  const {t} = useLocale();
  return (
    <Card>
      {SECTION_KEYS.map(key => (
        <View key={key}>
          <AppText role="heading" variant="labelBold">
            {t(`privacyPolicy.${key}.title`)}
          </AppText>
          <AppText variant="label" color="textSecondary">
            {t(`privacyPolicy.${key}.text`)}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

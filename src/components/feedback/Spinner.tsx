import {ActivityIndicator} from 'react-native';
import {useLocale} from '../../contexts/LocaleContext';
import {useTheme} from '../../contexts/ThemeContext';

export function Spinner() {
  const {t} = useLocale();
  const {colors} = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.primary}
    />
  );
}

import {useLocale} from '../contexts/LocaleContext';
import {StatCard} from './StatCard';

type Props = {streakDays: number; onPress?: () => void};

export function StreakCard({streakDays, onPress}: Props) {
  const {t} = useLocale();
  return (
    <StatCard
      icon="fire"
      value={t('training.streakDays', {count: streakDays})}
      label={t('training.streak')}
      onPress={onPress}
    />
  );
}

import {AppText} from '../../components/AppText';
import {Card} from '../../components/layout/Card';
import {useLocale} from '../../contexts/LocaleContext';
import type {TimeOfDayComparison} from '../../domain/trends/compareRmssdGroups';
import {RmssdGroupRow} from './RmssdGroupRow';

export function TimeOfDayCard({groups, bestTimeOfDay}: TimeOfDayComparison) {
  const {t} = useLocale();
  return (
    <Card title={t('trends.bestTimeOfDay')} caption={t('trends.meanRmssd')}>
      {groups.map(group => {
        const timeOfDay = t(`trends.timesOfDay.${group.timeOfDay}`);
        const isBest = group.timeOfDay === bestTimeOfDay;
        return (
          <RmssdGroupRow
            key={group.timeOfDay}
            label={isBest ? t('trends.bestTime', {timeOfDay}) : timeOfDay}
            group={group}
            isEmphasized={isBest}
          />
        );
      })}
      {bestTimeOfDay === null && (
        <AppText variant="label" color="textSecondary">
          {t('trends.bestTimeHint')}
        </AppText>
      )}
    </Card>
  );
}

import {AppText} from '../../components/AppText';
import {Card} from '../../components/layout/Card';
import {Row} from '../../components/layout/Row';
import {useLocale} from '../../contexts/LocaleContext';
import type {TimeOfDayComparison} from '../../domain/trends/compareRmssdGroups';

export function TimeOfDayCard({groups, bestTimeOfDay}: TimeOfDayComparison) {
  const {t, formatMs} = useLocale();
  return (
    <Card title={t('trends.bestTimeOfDay')} caption={t('trends.meanRmssd')}>
      {groups.map(group => {
        const timeOfDay = t(`trends.timesOfDay.${group.timeOfDay}`);
        const isBest = group.timeOfDay === bestTimeOfDay;
        const label = isBest ? t('trends.bestTime', {timeOfDay}) : timeOfDay;
        const meanRmssdText = formatMs(group.meanRmssdMs);
        const readingCountText = t('trends.readingCount', {
          count: group.readingCount,
        });
        return (
          <Row
            key={group.timeOfDay}
            isJustified
            accessible
            aria-label={`${label}, ${meanRmssdText}, ${readingCountText}`}>
            <AppText variant={isBest ? 'bodyBold' : 'body'}>{label}</AppText>
            <Row>
              <AppText variant="label" color="textSecondary">
                {readingCountText}
              </AppText>
              <AppText variant={isBest ? 'bodyBold' : 'body'}>
                {meanRmssdText}
              </AppText>
            </Row>
          </Row>
        );
      })}
      {groups.length < 2 && (
        <AppText variant="label" color="textSecondary">
          {t(
            groups.length > 0
              ? 'trends.bestTimeHint'
              : 'trends.empty.noEligibleReadings',
          )}
        </AppText>
      )}
    </Card>
  );
}

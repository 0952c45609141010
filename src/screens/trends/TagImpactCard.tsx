import {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card, Divider} from '../../components/layout/Card';
import {Row} from '../../components/layout/Row';
import {useLocale} from '../../contexts/LocaleContext';
import {
  type RmssdGroup,
  subtractMeans,
} from '../../domain/trends/compareRmssdGroups';
import {joinDetails} from '../../i18n/textFormat';
import type {Trends} from '../../tasks/queries/loadTrends';
import {DivergingBar} from './DivergingBar';

// Keeps a difference of 1 or 2 ms from filling its bar.
const MIN_BAR_SCALE_MS = 5;

type GroupProps = {label: string; group: RmssdGroup; overall: RmssdGroup};

function GroupMean({label, group, overall}: GroupProps) {
  const {t, formatMs, formatNumber, formatSignedInteger} = useLocale();
  const meanRmssdText = formatMs(group.meanRmssdMs);
  const heading = joinDetails(
    label,
    t('trends.readingCount', {count: group.readingCount}),
  );
  const differenceText =
    group.readingCount > 0
      ? ` (${formatSignedInteger(subtractMeans(group, overall))})`
      : '';
  return (
    <AppText
      variant="caption"
      color="textSecondary"
      aria-label={`${heading}, ${meanRmssdText}${differenceText}`}>
      {`${label} ${meanRmssdText} (${formatNumber(group.readingCount)})`}
    </AppText>
  );
}

export function TagImpactCard({
  tags: {overall, impacts, largestImpact},
  hasTaggedReading,
}: Trends) {
  const {t, formatMs, formatSignedInteger, formatTag} = useLocale();
  if (impacts.length === 0) {
    return (
      <Card title={t('trends.tagImpact')}>
        <AppText variant="label" color="textSecondary">
          {t(hasTaggedReading ? 'trends.noEligibleTags' : 'trends.noTags')}
        </AppText>
      </Card>
    );
  }

  const barScaleMs = Math.max(
    MIN_BAR_SCALE_MS,
    ...impacts.map(({differenceMs}) => Math.abs(differenceMs)),
  );
  return (
    <Card
      title={t('trends.tagImpact')}
      caption={t('trends.againstMean', {value: formatMs(overall.meanRmssdMs)})}>
      {largestImpact && (
        <AppText variant="label">
          {t(
            `trends.largestDifference.${largestImpact.differenceMs < 0 ? 'lower' : 'higher'}`,
            {
              value: formatMs(Math.abs(largestImpact.differenceMs)),
              tag: formatTag(largestImpact.tag),
            },
          )}
        </AppText>
      )}
      {impacts.map(({tag, withTag, withoutTag, differenceMs}) => (
        <Fragment key={tag.kind + tag.value}>
          <Divider />
          <Row>
            <View style={styles.text}>
              <AppText variant="labelBold">{formatTag(tag)}</AppText>
              <Row style={styles.means}>
                <GroupMean
                  label={t('trends.withTag')}
                  group={withTag}
                  overall={overall}
                />
                <GroupMean
                  label={t('trends.withoutTag')}
                  group={withoutTag}
                  overall={overall}
                />
              </Row>
            </View>
            <DivergingBar fraction={differenceMs / barScaleMs} />
            <AppText aria-hidden variant="labelBold" style={styles.difference}>
              {formatSignedInteger(differenceMs)}
            </AppText>
          </Row>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  text: {flex: 1},
  means: {flexWrap: 'wrap', rowGap: 0},
  difference: {minWidth: 26, textAlign: 'right'},
});

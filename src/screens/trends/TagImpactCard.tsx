import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/layout/Card';
import {Row} from '../../components/layout/Row';
import {useLocale} from '../../contexts/LocaleContext';
import {useTheme} from '../../contexts/ThemeContext';
import type {
  RmssdGroup,
  TagComparison,
} from '../../domain/trends/compareRmssdGroups';
import {joinDetails} from '../../i18n/textFormat';
import {SPACING} from '../../theme/layoutTokens';
import {RmssdGroupRow} from './RmssdGroupRow';

type CellProps = {label: string; group: RmssdGroup; overall: RmssdGroup};

function ImpactCell({label, group, overall}: CellProps) {
  const {t, formatMs, formatSignedInteger} = useLocale();
  const heading = joinDetails(
    label,
    t('trends.readingCount', {count: group.readingCount}),
  );
  let meanRmssdText = formatMs(group.meanRmssdMs);
  if (group.meanRmssdMs !== null && overall.meanRmssdMs !== null) {
    // Subtracting rounded means keeps the three displayed numbers consistent.
    const differenceMs =
      Math.round(group.meanRmssdMs) - Math.round(overall.meanRmssdMs);
    meanRmssdText += ` (${formatSignedInteger(differenceMs)})`;
  }
  return (
    <View
      accessible
      aria-label={`${heading}, ${meanRmssdText}`}
      style={styles.cell}>
      <AppText variant="caption" color="textSecondary">
        {heading}
      </AppText>
      <AppText>{meanRmssdText}</AppText>
    </View>
  );
}

export function TagImpactCard({overall, impacts}: TagComparison) {
  const {t, formatTag} = useLocale();
  const {colors} = useTheme();
  return (
    <Card title={t('trends.tagImpact')} caption={t('trends.meanRmssd')}>
      <RmssdGroupRow label={t('trends.overall')} group={overall} isEmphasized />
      {impacts.map(({tag, withTag, withoutTag}) => (
        <View
          key={tag.kind + tag.value}
          style={[styles.impact, {borderColor: colors.track}]}>
          <AppText variant="labelBold">{formatTag(tag)}</AppText>
          <Row style={styles.cells}>
            <ImpactCell
              label={t('trends.withTag')}
              group={withTag}
              overall={overall}
            />
            <ImpactCell
              label={t('trends.withoutTag')}
              group={withoutTag}
              overall={overall}
            />
          </Row>
        </View>
      ))}
      <AppText variant="label" color="textSecondary">
        {t(impacts.length > 0 ? 'trends.differenceHint' : 'trends.noTags')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  impact: {borderTopWidth: 1, paddingTop: SPACING.sm, gap: SPACING.xs},
  cells: {alignItems: 'flex-end'},
  cell: {flex: 1},
});

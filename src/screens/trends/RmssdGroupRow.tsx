import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Row} from '../../components/layout/Row';
import {useLocale} from '../../contexts/LocaleContext';
import type {RmssdGroup} from '../../domain/trends/compareRmssdGroups';

type Props = {label: string; group: RmssdGroup; isEmphasized: boolean};

export function RmssdGroupRow({label, group, isEmphasized}: Props) {
  const {t, formatMs} = useLocale();
  const variant = isEmphasized ? 'bodyBold' : 'body';
  const meanRmssdText = formatMs(group.meanRmssdMs);
  const readingCountText = t('trends.readingCount', {
    count: group.readingCount,
  });
  return (
    <Row
      accessible
      aria-label={`${label}, ${meanRmssdText}, ${readingCountText}`}>
      <View style={styles.label}>
        <AppText variant={variant}>{label}</AppText>
        <AppText variant="caption" color="textSecondary">
          {readingCountText}
        </AppText>
      </View>
      <AppText variant={variant}>{meanRmssdText}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({label: {flex: 1}});

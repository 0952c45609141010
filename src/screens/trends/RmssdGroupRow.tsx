import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Row} from '../../components/layout/Row';
import {useLocale} from '../../contexts/LocaleContext';
import type {RmssdGroup} from '../../domain/trends/compareRmssdGroups';

type Props = {label: string; group: RmssdGroup; isEmphasized: boolean};

export function RmssdGroupRow({label, group, isEmphasized}: Props) {
  const {t, formatMs} = useLocale();
  const variant = isEmphasized ? 'bodyBold' : 'body';
  const mean = formatMs(group.meanRmssdMs);
  const count = t('trends.readingCount', {count: group.readingCount});
  return (
    <Row accessible aria-label={`${label}, ${mean}, ${count}`}>
      <View style={styles.label}>
        <AppText variant={variant}>{label}</AppText>
        <AppText variant="caption" color="textSecondary">
          {count}
        </AppText>
      </View>
      <AppText variant={variant}>{mean}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({label: {flex: 1}});

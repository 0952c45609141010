import {AppText} from '../../components/AppText';
import {ExplanationButton} from '../../components/feedback/ExplanationButton';
import {Icon} from '../../components/Icon';
import {Card} from '../../components/layout/Card';
import {Row} from '../../components/layout/Row';
import {useLocale} from '../../contexts/LocaleContext';
import {parseWallClockTime} from '../../domain/time/recordTime';
import type {ResonanceResult} from '../../domain/training/resonance';
import {ResonanceChart} from './ResonanceChart';

type Props = {result: ResonanceResult; isPaceInUse: boolean};

export function ResonanceResultCard({result, isPaceInUse}: Props) {
  const {t, formatDate, formatPace} = useLocale();
  return (
    <Card
      title={
        result.bestPaceBpm === null
          ? t('resonance.poorSignal')
          : t('resonance.bestPace', {pace: formatPace(result.bestPaceBpm)})
      }
      caption={formatDate(parseWallClockTime(result.date))}>
      <AppText variant="label" color="textSecondary">
        {t('resonance.chartTitle')}
      </AppText>
      <ResonanceChart result={result} />
      {result.blocks.some(block => block.isFlagged) && (
        <AppText variant="label" color="textSecondary">
          {t('resonance.flaggedHint')}
        </AppText>
      )}
      {isPaceInUse && (
        <Row>
          <Icon name="check-circle" size={20} color="success" />
          <AppText variant="labelBold">{t('resonance.paceInUse')}</AppText>
        </Row>
      )}
      <ExplanationButton terms={['swing', 'artefacts']} />
    </Card>
  );
}

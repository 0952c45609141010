import type {PropsWithChildren} from 'react';
import {useLocale} from '../../contexts/LocaleContext';
import {isInconclusive} from '../../domain/training/resonance';
import type {SweepDetail} from '../../tasks/queries/loadSweepDetail';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Card} from '../layout/Card';
import {Row} from '../layout/Row';
import {ResonanceChart} from './ResonanceChart';

export function ResonanceResultCard({
  result,
  unsavedBestPaceBpm,
  children,
}: PropsWithChildren<SweepDetail>) {
  const {t, formatPace} = useLocale();
  const {blocks, bestPaceBpm} = result;

  function getTitle(): string {
    if (bestPaceBpm === null) {
      return t('resonance.poorSignal');
    }
    return isInconclusive(blocks)
      ? t('resonance.inconclusive')
      : t('resonance.bestPace', {pace: formatPace(bestPaceBpm)});
  }

  return (
    <Card title={getTitle()}>
      <AppText variant="label" color="textSecondary">
        {t('resonance.chartTitle')}
      </AppText>
      <ResonanceChart result={result} />
      {blocks.some(block => block.isFlagged && !block.isInterrupted) && (
        <AppText variant="label" color="textSecondary">
          {t('resonance.flaggedHint')}
        </AppText>
      )}
      {blocks.some(block => block.isInterrupted) && (
        <AppText variant="label" color="textSecondary">
          {t('resonance.interruptedHint')}
        </AppText>
      )}
      {bestPaceBpm !== null && unsavedBestPaceBpm === null && (
        <Row>
          <Icon name="check-circle" size={20} color="success" />
          <AppText variant="labelBold">{t('resonance.paceInUse')}</AppText>
        </Row>
      )}
      {children}
    </Card>
  );
}

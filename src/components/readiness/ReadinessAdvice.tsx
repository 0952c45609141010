import {useLocale} from '../../contexts/LocaleContext';
import type {ReadinessLight} from '../../domain/readiness/calculateReadiness';
import type {ReadingDeviations} from '../../domain/readiness/findDeviations';
import type {ReadingSummary} from '../../domain/records/Reading';
import {ContextLine} from '../ContextLine';

/** Returns the translation key of the advice. A deviation makes green's advice cautious. */
export function getAdviceKey(
  light: ReadinessLight,
  deviations: ReadingDeviations | null,
) {
  const hasDeviation =
    deviations?.isHeartRateElevated || deviations?.isRmssdHighOutlier;
  return light === 'green' && hasDeviation
    ? 'readiness.green.cautiousAdvice'
    : (`readiness.${light}.advice` as const);
}

type Props = {reading: ReadingSummary; deviations: ReadingDeviations};

export function DeviationLines({reading, deviations}: Props) {
  const {t, formatBpm, formatNumber} = useLocale();
  return (
    <>
      {deviations.isHeartRateElevated && (
        <ContextLine
          icon="heart-outline"
          text={t('readiness.elevatedHeartRate', {
            value: formatBpm(reading.hrMean),
            baseline: formatNumber(deviations.baselineMeanHeartRateBpm),
          })}
        />
      )}
      {deviations.isRmssdHighOutlier && (
        <ContextLine
          icon="arrow-top-right"
          text={t('readiness.unusuallyHigh')}
        />
      )}
    </>
  );
}

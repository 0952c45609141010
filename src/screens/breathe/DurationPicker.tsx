import {AppText} from '../../components/AppText';
import {AppSlider} from '../../components/controls/AppSlider';
import {IconButton} from '../../components/controls/IconButton';
import {Row} from '../../components/layout/Row';
import {useLocale} from '../../contexts/LocaleContext';
import type {BuiltInProtocolId} from '../../domain/breathing/protocols';
import {
  countCompletedBreaths,
  createProtocolPlan,
  getPlanDurationMs,
  MAX_SESSION_DURATION_MINUTES,
  MIN_SESSION_DURATION_MINUTES,
} from '../../domain/breathing/SessionPlan';
import {formatDuration, joinDetails} from '../../i18n/textFormat';
import {toCountdownSec} from '../../utils/countdown';

type Props = {
  protocolId: BuiltInProtocolId;
  durationMin: number;
  onChange: (durationMin: number) => void;
};

export function DurationPicker({protocolId, durationMin, onChange}: Props) {
  const {t, formatMinutes} = useLocale();

  function describePlan(displayedMin: number): string {
    const plan = createProtocolPlan(protocolId, displayedMin);
    const durationMs = getPlanDurationMs(plan);
    return joinDetails(
      t('breathe.breathCount', {
        count: countCompletedBreaths(plan, durationMs),
      }),
      formatDuration(toCountdownSec(durationMs)),
    );
  }

  return (
    <AppSlider
      label={t('breathe.duration')}
      value={durationMin}
      minimumValue={MIN_SESSION_DURATION_MINUTES}
      maximumValue={MAX_SESSION_DURATION_MINUTES}
      step={1}
      valueText={formatMinutes(durationMin)}
      formatDetail={describePlan}
      onChange={onChange}
      renderValue={displayedMin => (
        <Row aria-live="polite">
          <IconButton
            icon="minus"
            label={t('breathe.decreaseDuration')}
            background="surfaceVariant"
            isDisabled={durationMin <= MIN_SESSION_DURATION_MINUTES}
            onPress={() => onChange(durationMin - 1)}
          />
          <AppText variant="bodyBold">{formatMinutes(displayedMin)}</AppText>
          <IconButton
            icon="plus"
            label={t('breathe.increaseDuration')}
            background="surfaceVariant"
            isDisabled={durationMin >= MAX_SESSION_DURATION_MINUTES}
            onPress={() => onChange(durationMin + 1)}
          />
        </Row>
      )}
    />
  );
}

import {AppText} from '../../components/AppText';
import {AppSlider} from '../../components/controls/AppSlider';
import {IconButton} from '../../components/controls/IconButton';
import {Row} from '../../components/layout/Row';
import {useLocale} from '../../contexts/LocaleContext';
import {
  MAX_SESSION_DURATION_MINUTES,
  MIN_SESSION_DURATION_MINUTES,
} from '../../domain/breathing/SessionPlan';

type Props = {durationMin: number; onChange: (durationMin: number) => void};

export function DurationPicker({durationMin, onChange}: Props) {
  const {t, formatMinutes} = useLocale();
  return (
    <AppSlider
      label={t('breathe.duration')}
      value={durationMin}
      minimumValue={MIN_SESSION_DURATION_MINUTES}
      maximumValue={MAX_SESSION_DURATION_MINUTES}
      step={1}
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

import {useWindowDimensions} from 'react-native';
import {AppText} from '../../components/AppText';
import {CenteredContent} from '../../components/layout/CenteredContent';
import {useLocale} from '../../contexts/LocaleContext';
import {getPhaseCue} from '../../domain/breathing/Cue';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useObservableState} from '../../hooks/useObservableState';
import {formatDuration} from '../../i18n/textFormat';
import type {BreathingSessionController} from '../../tasks/breathing/BreathingSessionController';
import {toCountdownSec} from '../../utils/countdown';
import {clamp} from '../../utils/math';
import {BreathingCircle} from './BreathingCircle';

const MIN_CIRCLE_SIZE = 210;
const MAX_CIRCLE_SIZE = 300;
const MIN_LARGE_TEXT_CIRCLE_SIZE = 280;
// The approximate height of the header, strap panel and controls.
const RESERVED_HEIGHT = 460;

type Props = {
  controller: BreathingSessionController;
  extraContentHeight: number;
};

/** The breathing circle, the phase countdown and the remaining time. */
export function Pacer({controller, extraContentHeight}: Props) {
  const {t, formatNumber} = useLocale();
  const {height} = useWindowDimensions();
  const clock = useObservableState(controller);
  const {status, position, elapsedMs} = clock;

  const size = clamp(
    height - RESERVED_HEIGHT - extraContentHeight,
    MIN_CIRCLE_SIZE,
    MAX_CIRCLE_SIZE,
  );
  const hasLargeText = size >= MIN_LARGE_TEXT_CIRCLE_SIZE;
  const phaseLabel = position
    ? t(`phases.${getPhaseCue(position.phase)}`)
    : t('player.getReady');
  const label = status === 'paused' ? t('player.paused') : phaseLabel;
  const phaseRemainingMs = position
    ? position.phaseDurationMs - position.phaseElapsedMs
    : -elapsedMs;
  const remainingSec = toCountdownSec(
    controller.durationMs - Math.max(elapsedMs, 0),
  );
  useAnnouncement(label);

  // The text must fit the exhaled disc, so it ignores the system font scale.
  return (
    <CenteredContent>
      <BreathingCircle clock={clock} size={size}>
        <AppText
          variant={hasLargeText ? 'heading' : 'bodyBold'}
          color="onPrimary"
          allowFontScaling={false}>
          {label}
        </AppText>
        <AppText
          variant={hasLargeText ? 'display' : 'headline'}
          color="onPrimary"
          allowFontScaling={false}>
          {formatNumber(toCountdownSec(phaseRemainingMs))}
        </AppText>
      </BreathingCircle>
      <AppText variant="heading" isCentered>
        {t('units.timeLeft', {time: formatDuration(remainingSec)})}
      </AppText>
    </CenteredContent>
  );
}

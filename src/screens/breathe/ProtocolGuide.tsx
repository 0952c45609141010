import {useState} from 'react';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/controls/Button';
import {Chip, ChipGroup} from '../../components/controls/Chip';
import {LinkButton} from '../../components/controls/LinkButton';
import {Dialog} from '../../components/feedback/Dialog';
import {useLocale} from '../../contexts/LocaleContext';
import {useSettings} from '../../contexts/SettingsContext';
import {type Cue, PHASE_CUES} from '../../domain/breathing/Cue';
import {
  BUILT_IN_PROTOCOLS,
  type BuiltInProtocolId,
} from '../../domain/breathing/protocols';
import {getAudibleVolume} from '../../domain/settings/Settings';
import {useCuePlayer} from '../../hooks/useCuePlayer';

const CUE_ICONS = {
  inhale: 'arrow-up',
  hold: 'minus',
  exhale: 'arrow-down',
} as const;

type Props = {protocolId: BuiltInProtocolId};

function CuePreview({protocolId}: Props) {
  const {t} = useLocale();
  const {settings} = useSettings();
  const cuePlayer = useCuePlayer();
  const {hold1Sec, hold2Sec} = BUILT_IN_PROTOCOLS[protocolId];
  const phaseCues = PHASE_CUES.filter(
    cue => cue !== 'hold' || hold1Sec + hold2Sec > 0,
  );
  const playCue = (cue: Cue) =>
    cuePlayer.playCue(cue, {
      toneVolume: getAudibleVolume(settings),
      isVibrationEnabled: true,
    });
  return (
    <ChipGroup>
      {phaseCues.map(cue => (
        <Chip
          key={cue}
          role="button"
          icon={CUE_ICONS[cue]}
          text={t(`phases.${cue}`)}
          onPress={() => playCue(cue)}
        />
      ))}
      <Chip
        role="button"
        icon="check"
        text={t('breathe.completionCue')}
        onPress={() => playCue('completion')}
      />
    </ChipGroup>
  );
}

/** Opens the instructions and cue samples of `protocolId`. */
export function ProtocolGuide({protocolId}: Props) {
  const {t} = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = () => setIsOpen(false);
  const title = t('breathe.howTo', {name: t(`sessionNames.${protocolId}`)});
  return (
    <>
      <LinkButton
        icon="information-outline"
        label={title}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          title={title}
          message={t(`breathe.guides.${protocolId}`)}
          onDismiss={closeDialog}>
          <AppText variant="labelBold">{t('breathe.cueHint')}</AppText>
          <CuePreview protocolId={protocolId} />
          <Button label={t('common.close')} onPress={closeDialog} />
        </Dialog>
      )}
    </>
  );
}

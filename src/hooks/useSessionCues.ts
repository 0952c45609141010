import {useEffect, useState} from 'react';
import {useSettings} from '../contexts/SettingsContext';
import type {BreathingSessionController} from '../tasks/breathing/BreathingSessionController';
import {useCuePlayer} from './useCuePlayer';

/** Plays the cues of controller. Muting applies to this session only. */
export function useSessionCues(controller: BreathingSessionController) {
  const cuePlayer = useCuePlayer();
  const {areTonesEnabled, toneVolume, isVibrationEnabled} =
    useSettings().settings;
  const [isMuted, setIsMuted] = useState(!areTonesEnabled);

  useEffect(
    () =>
      controller.subscribeToCues(cue =>
        cuePlayer.playCue(cue, {
          toneVolume: isMuted ? 0 : toneVolume,
          isVibrationEnabled,
        }),
      ),
    [controller, cuePlayer, isMuted, toneVolume, isVibrationEnabled],
  );

  return {isMuted, toggleMute: () => setIsMuted(!isMuted)};
}

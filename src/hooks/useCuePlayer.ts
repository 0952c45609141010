import {useEffect, useState} from 'react';
import {useServices} from '../contexts/ServicesContext';
import {CuePlayer} from '../tasks/breathing/CuePlayer';

/** Keeps the tones loaded while the component is mounted. */
export function useCuePlayer(): CuePlayer {
  const {tonePlayer, hapticFeedback} = useServices();
  const [cuePlayer] = useState(() => new CuePlayer(tonePlayer, hapticFeedback));

  useEffect(() => cuePlayer.loadTones(), [cuePlayer]);

  return cuePlayer;
}

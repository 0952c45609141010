import {ProgressRing} from './charts/ProgressRing';
import {Icon} from './Icon';

export function BreathingIcon() {
  return (
    <ProgressRing fraction={0} isDecorative isFlexible>
      <Icon name="weather-windy" size={84} color="primary" />
    </ProgressRing>
  );
}

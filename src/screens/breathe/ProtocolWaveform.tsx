import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../../contexts/ThemeContext';
import {type Phase, PHASES} from '../../domain/breathing/getBreathingPhase';
import {getCycleSec, type Protocol} from '../../domain/breathing/protocols';

const WIDTH = 56;
const HEIGHT = 32;
const STROKE_WIDTH = 2.5;

// The y coordinate at the end of each phase; full lungs are at the top.
const PHASE_END_Y: Record<Phase, number> = {
  inhale: 0,
  hold1: 0,
  exhale: HEIGHT,
  hold2: HEIGHT,
};

/** Returns one Bézier segment per phase, whose width is proportional to its seconds. */
function createWaveformPath(protocol: Protocol): string {
  let x = 0;
  let y = HEIGHT;
  let path = `M${x} ${y}`;
  for (const phase of PHASES) {
    const endX = x + (WIDTH * protocol[`${phase}Sec`]) / getCycleSec(protocol);
    const endY = PHASE_END_Y[phase];
    const middleX = (x + endX) / 2;
    path += `C${middleX} ${y} ${middleX} ${endY} ${endX} ${endY}`;
    x = endX;
    y = endY;
  }
  return path;
}

export function ProtocolWaveform({protocol}: {protocol: Protocol}) {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Svg
        width={WIDTH}
        height={HEIGHT}
        viewBox={`-2 -2 ${WIDTH + 4} ${HEIGHT + 4}`}>
        <Path
          testID="protocol-waveform"
          d={createWaveformPath(protocol)}
          fill={colors.accent}
          fillOpacity={0.15}
          stroke={colors.accent}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

import {Fragment} from 'react';
import Svg, {Line, Path, Text} from 'react-native-svg';
import {useLocale} from '../../contexts/LocaleContext';
import {useTheme} from '../../contexts/ThemeContext';
import {TEXT_VARIANTS} from '../../theme/layoutTokens';

const MARGIN = {left: 42, right: 6, top: 8, bottom: 24};
const X_LABEL_ANCHORS = ['start', 'middle', 'end'] as const;

export type BeatPoint = {
  /** The horizontal position in [0, 1]. */
  timeFraction: number;
  value: number;
  isCorrected: boolean;
  isAfterGap: boolean;
};

type Props = {
  width: number;
  height: number;
  points: readonly BeatPoint[];
  yDomain: [number, number];
  /** The labels at the start, middle and end of the time axis. */
  xLabels: readonly string[];
};

export function BeatPlot({
  width,
  height,
  points,
  yDomain: [yMin, yMax],
  xLabels,
}: Props) {
  const {colors} = useTheme();
  const {formatNumber} = useLocale();
  const plotWidth = width - MARGIN.left - MARGIN.right;
  const plotHeight = height - MARGIN.top - MARGIN.bottom;
  const getX = (timeFraction: number) => MARGIN.left + timeFraction * plotWidth;
  const getY = (value: number) =>
    MARGIN.top + ((yMax - value) / (yMax - yMin)) * plotHeight;
  const formatPoint = ({timeFraction, value}: BeatPoint) =>
    `${getX(timeFraction).toFixed(1)} ${getY(value).toFixed(1)}`;

  const linePath = points
    .map(
      (point, index) =>
        `${index === 0 || point.isAfterGap ? 'M' : 'L'}${formatPoint(point)}`,
    )
    .join('');
  const artefactMarkerPath = points
    .filter(point => point.isCorrected)
    .map(point => `M${formatPoint(point)}m-4 -4l8 8m0 -8l-8 8`)
    .join('');
  const labelProps = {
    fill: colors.textSecondary,
    fontSize: TEXT_VARIANTS.caption.fontSize,
  };

  return (
    <Svg width={width} height={height}>
      {[yMin, (yMin + yMax) / 2, yMax].map(tick => (
        <Fragment key={tick}>
          <Line
            x1={getX(0)}
            x2={getX(1)}
            y1={getY(tick)}
            y2={getY(tick)}
            stroke={colors.track}
          />
          <Text
            {...labelProps}
            x={MARGIN.left - 6}
            y={getY(tick) + 4}
            textAnchor="end">
            {formatNumber(tick)}
          </Text>
        </Fragment>
      ))}
      {X_LABEL_ANCHORS.map((anchor, index) => (
        <Text
          key={anchor}
          {...labelProps}
          x={getX(index / 2)}
          y={height - 4}
          textAnchor={anchor}>
          {xLabels[index]}
        </Text>
      ))}
      <Path
        d={linePath}
        fill="none"
        stroke={colors.primary}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {artefactMarkerPath !== '' && (
        <Path
          testID="corrected-beats"
          d={artefactMarkerPath}
          stroke={colors.error}
          strokeWidth={2}
        />
      )}
    </Svg>
  );
}

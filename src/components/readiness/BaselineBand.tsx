import {StyleSheet, View} from 'react-native';
import {useLocale} from '../../contexts/LocaleContext';
import {useTheme} from '../../contexts/ThemeContext';
import type {RmssdBand} from '../../domain/readiness/baseline';
import {SPACING} from '../../theme/layoutTokens';
import {AppText} from '../AppText';

const MARKER_SIZE = 20;
const TRACK_HEIGHT = 10;
const MIN_MARGIN_MS = 5;

type Props = RmssdBand & {rmssdMs: number; fractionDigits: 0 | 1};

/** Plots `rmssdMs` against the baseline band on a horizontal scale. */
export function BaselineBand({rmssdMs, lowMs, highMs, fractionDigits}: Props) {
  const {t, formatMs, formatNumber} = useLocale();
  const {colors} = useTheme();
  const minMs = Math.min(rmssdMs, lowMs);
  const spanMs = Math.max(rmssdMs, highMs) - minMs;
  const marginMs = Math.max(spanMs / 2, MIN_MARGIN_MS);
  const getPercent = (valueMs: number) =>
    (100 * (valueMs - minMs + marginMs)) / (spanMs + 2 * marginMs);

  return (
    <View accessible style={styles.container}>
      <View>
        <View style={[styles.track, {backgroundColor: colors.track}]}>
          <View
            style={[
              styles.band,
              {
                left: `${getPercent(lowMs)}%`,
                width: `${getPercent(highMs) - getPercent(lowMs)}%`,
                backgroundColor: colors.accent,
              },
            ]}
          />
        </View>
        <View
          style={[
            styles.marker,
            {
              left: `${getPercent(rmssdMs)}%`,
              backgroundColor: colors.text,
              borderColor: colors.surface,
            },
          ]}
        />
      </View>
      <AppText variant="label" color="textSecondary" isCentered>
        {t('result.baselineBand', {
          low: formatNumber(lowMs, fractionDigits),
          high: formatMs(highMs, fractionDigits),
        })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: SPACING.xs},
  track: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: (MARKER_SIZE - TRACK_HEIGHT) / 2,
    borderRadius: TRACK_HEIGHT / 2,
  },
  band: {height: TRACK_HEIGHT, minWidth: 2},
  marker: {
    marginLeft: -MARKER_SIZE / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 2,
  },
});

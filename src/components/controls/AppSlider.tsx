import Slider from '@react-native-community/slider';
import {type ReactNode, useRef, useState} from 'react';
import {
  type AccessibilityActionEvent,
  Platform,
  StyleSheet,
  View,
} from 'react-native';
import {useLocale} from '../../contexts/LocaleContext';
import {useTheme} from '../../contexts/ThemeContext';
import {MIN_TOUCH_SIZE} from '../../theme/layoutTokens';
import {clamp} from '../../utils/math';
import {AppText} from '../AppText';
import {Row} from '../layout/Row';

type Props = {
  label: string;
  value: number;
  /** What a screen reader announces for `value`. Defaults to the number. */
  valueText?: string;
  minimumValue: number;
  maximumValue: number;
  step: number;
  /** Called once per tap, drag or screen reader action that changes `value`. */
  onChange: (value: number) => void;
  /** Receives the intermediate value during a drag. */
  renderValue: (value: number) => ReactNode;
  /** Returns a second line for `label`; receives the same value as `renderValue`. */
  formatDetail?: (value: number) => string;
};

export function AppSlider({
  label,
  value,
  valueText,
  onChange,
  renderValue,
  formatDetail,
  ...range
}: Props) {
  const {t, formatNumber} = useLocale();
  const {colors} = useTheme();
  const [draggedValue, setDraggedValue] = useState<number | null>(null);
  const startEventCountRef = useRef(0);

  function commitValue(nextValue: number) {
    if (nextValue !== value) {
      onChange(nextValue);
    }
  }

  function changeValue(nextValue: number) {
    // On Android, an arrow key emits neither a start nor a complete event.
    if (Platform.OS === 'android' && startEventCountRef.current === 0) {
      commitValue(nextValue);
    } else {
      setDraggedValue(nextValue);
    }
  }

  // On iOS, a pan recognizer takes over a drag of the thumb. It emits a second
  // start event, and the touch that it cancels emits a complete event mid-drag.
  function finishDrag(finalValue: number) {
    const isMidDrag = startEventCountRef.current > 1;
    startEventCountRef.current = 0;
    if (!isMidDrag) {
      setDraggedValue(null);
      commitValue(finalValue);
    }
  }

  function stepValue({nativeEvent: {actionName}}: AccessibilityActionEvent) {
    const offset = actionName === 'increment' ? range.step : -range.step;
    commitValue(clamp(value + offset, range.minimumValue, range.maximumValue));
  }

  return (
    <View>
      <Row isJustified>
        <View style={styles.label}>
          <AppText>{label}</AppText>
          {formatDetail && (
            <AppText variant="label" color="textSecondary">
              {formatDetail(draggedValue ?? value)}
            </AppText>
          )}
        </View>
        {renderValue(draggedValue ?? value)}
      </Row>
      {/* `Slider` drops `onAccessibilityAction`, and iOS has no trait for `role="slider"`. */}
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={range.minimumValue}
        aria-valuemax={range.maximumValue}
        aria-valuenow={value}
        aria-valuetext={valueText ?? formatNumber(value)}
        accessibilityActions={[
          {name: 'increment', label: t('common.increase')},
          {name: 'decrement', label: t('common.decrease')},
        ]}
        onAccessibilityAction={stepValue}>
        <View aria-hidden>
          <Slider
            {...range}
            value={value}
            onSlidingStart={() => startEventCountRef.current++}
            onValueChange={changeValue}
            onSlidingComplete={finishDrag}
            tapToSeek
            minimumTrackTintColor={colors.primary}
            maximumTrackTintColor={colors.track}
            thumbTintColor={colors.primary}
            style={styles.slider}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {flex: 1, minWidth: 72},
  slider: {height: MIN_TOUCH_SIZE},
});

import Slider from '@react-native-community/slider';
import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {MIN_TOUCH_SIZE} from '../../theme/layoutTokens';
import {AppText} from '../AppText';
import {Row} from '../layout/Row';

type Props = {
  label: string;
  value: number;
  minimumValue: number;
  maximumValue: number;
  step: number;
  /** Called at the end of a drag, and for each screen reader adjustment. */
  onChange: (value: number) => void;
  /** Receives the intermediate value during a drag. */
  renderValue: (value: number) => ReactNode;
};

export function AppSlider({
  label,
  value,
  onChange,
  renderValue,
  ...range
}: Props) {
  const {colors} = useTheme();
  const [draggedValue, setDraggedValue] = useState<number | null>(null);

  function finishDrag(finalValue: number) {
    setDraggedValue(null);
    onChange(finalValue);
  }

  return (
    <View>
      <Row isJustified>
        <AppText>{label}</AppText>
        {renderValue(draggedValue ?? value)}
      </Row>
      <Slider
        {...range}
        role="slider"
        accessibilityLabel={label}
        value={value}
        onSlidingStart={setDraggedValue}
        // A screen reader emits `onValueChange` without the two sliding events.
        onValueChange={draggedValue === null ? onChange : setDraggedValue}
        onSlidingComplete={finishDrag}
        tapToSeek
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.track}
        thumbTintColor={colors.primary}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({slider: {height: MIN_TOUCH_SIZE}});

import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';

type Props = {
  /** Replaces the chart for screen readers. */
  summary: string;
  /** The minimum; the frame grows with a flexible parent. */
  height: number;
  /** Called once the available size is known. */
  children: (width: number, height: number) => ReactNode;
};

export function ChartFrame({summary, height, children}: Props) {
  const [size, setSize] = useState({width: 0, height});
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={event => setSize(event.nativeEvent.layout)}
      style={[styles.frame, {minHeight: height}]}>
      <View aria-hidden style={styles.content}>
        {size.width > 0 && children(size.width, size.height)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {flexGrow: 1},
  content: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});

import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';

type Props = {
  /** Replaces the chart for screen readers. */
  summary: string;
  height: number;
  /** Called once the available width is known. */
  children: (width: number) => ReactNode;
};

export function ChartFrame({summary, height, children}: Props) {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={{height}}>
      <View aria-hidden style={styles.content}>
        {width > 0 && children(width)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1, justifyContent: 'center', pointerEvents: 'none'},
});

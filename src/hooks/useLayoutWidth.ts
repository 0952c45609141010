import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

/** width is 0 until the first layout of the view that receives onLayout. */
export function useLayoutWidth() {
  const [width, setWidth] = useState(0);
  return {
    width,
    onLayout: (event: LayoutChangeEvent) =>
      setWidth(event.nativeEvent.layout.width),
  };
}

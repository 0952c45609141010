import {NavigationContext} from '@react-navigation/native';
import {
  type PropsWithChildren,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
} from 'react';
import {Keyboard, ScrollView, StyleSheet, TextInput, View} from 'react-native';
import {SPACING} from '../../theme/layoutTokens';
import {ScrollCue} from './ScrollCue';

export function ScreenScrollView({children}: PropsWithChildren) {
  const scrollViewRef = useRef<ScrollView>(null);
  const viewportRef = useRef<View>(null);
  const metricsRef = useRef({
    offsetY: 0,
    viewportHeight: Infinity,
    contentHeight: 0,
  });
  const [hasContentBelow, setHasContentBelow] = useState(false);
  // Undefined for the screens that render outside the navigator.
  const navigation = useContext(NavigationContext);

  function updateMetrics(changes: Partial<typeof metricsRef.current>) {
    const {offsetY, viewportHeight, contentHeight} = Object.assign(
      metricsRef.current,
      changes,
    );
    setHasContentBelow(contentHeight - offsetY - viewportHeight > SPACING.xl);
  }

  const revealFocusedInput = useCallback(() => {
    if (!Keyboard.isVisible() || !navigation?.isFocused()) {
      return;
    }
    const input = TextInput.State.currentlyFocusedInput();
    viewportRef.current?.measureInWindow((_viewportX, viewportY) => {
      input?.measureInWindow((_inputX, inputY, _inputWidth, inputHeight) => {
        const {offsetY, viewportHeight} = metricsRef.current;
        const overflow =
          inputY + inputHeight + SPACING.md - (viewportY + viewportHeight);
        if (overflow > 0) {
          scrollViewRef.current?.scrollTo({y: offsetY + overflow});
        }
      });
    });
  }, [navigation]);

  // The viewport shrinks before `keyboardDidShow` on iOS and after it on Android.
  useEffect(() => {
    const subscription = Keyboard.addListener(
      'keyboardDidShow',
      revealFocusedInput,
    );
    return () => subscription.remove();
  }, [revealFocusedInput]);

  return (
    <View ref={viewportRef} collapsable={false} style={screenStyles.viewport}>
      <ScrollView
        ref={scrollViewRef}
        testID="screen-scroll-view"
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onLayout={({nativeEvent}) => {
          updateMetrics({viewportHeight: nativeEvent.layout.height});
          revealFocusedInput();
        }}
        onContentSizeChange={(_width, contentHeight) =>
          updateMetrics({contentHeight})
        }
        onScroll={({nativeEvent}) =>
          updateMetrics({offsetY: nativeEvent.contentOffset.y})
        }
        contentContainerStyle={screenStyles.content}>
        {children}
      </ScrollView>
      {hasContentBelow && <ScrollCue />}
    </View>
  );
}

export const screenStyles = StyleSheet.create({
  viewport: {flex: 1},
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
});

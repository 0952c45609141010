import {type PropsWithChildren, useEffect, useRef} from 'react';
import {Keyboard, ScrollView, StyleSheet} from 'react-native';
import {SPACING} from '../../theme/metrics';

export function ScreenScrollView({children}: PropsWithChildren) {
  const scrollViewRef = useRef<ScrollView>(null);

  // A text field is always a screen's last content, so this reveals it.
  function scrollAboveKeyboard() {
    if (Keyboard.isVisible()) {
      scrollViewRef.current?.scrollToEnd();
    }
  }

  // The viewport shrinks before keyboardDidShow on iOS and after it on Android.
  useEffect(() => {
    const subscription = Keyboard.addListener(
      'keyboardDidShow',
      scrollAboveKeyboard,
    );
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollAboveKeyboard}
      contentContainerStyle={screenStyles.content}>
      {children}
    </ScrollView>
  );
}

export const screenStyles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
});

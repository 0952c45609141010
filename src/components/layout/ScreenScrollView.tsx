import {NavigationContext} from '@react-navigation/native';
import {
  type PropsWithChildren,
  useCallback,
  useContext,
  useEffect,
  useRef,
} from 'react';
import {Keyboard, ScrollView, StyleSheet} from 'react-native';
import {SPACING} from '../../theme/layoutTokens';

export function ScreenScrollView({children}: PropsWithChildren) {
  const scrollViewRef = useRef<ScrollView>(null);
  // Undefined for the screens that render outside the navigator.
  const navigation = useContext(NavigationContext);

  // A text field is always a screen's last content, so this reveals it.
  const scrollAboveKeyboard = useCallback(() => {
    if (Keyboard.isVisible() && navigation?.isFocused()) {
      scrollViewRef.current?.scrollToEnd();
    }
  }, [navigation]);

  // The viewport shrinks before `keyboardDidShow` on iOS and after it on Android.
  useEffect(() => {
    const subscription = Keyboard.addListener(
      'keyboardDidShow',
      scrollAboveKeyboard,
    );
    return () => subscription.remove();
  }, [scrollAboveKeyboard]);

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

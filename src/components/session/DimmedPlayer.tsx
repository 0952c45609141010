import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {StatusBar, StyleSheet, View} from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLocale} from '../../contexts/LocaleContext';
import {useObservableState} from '../../hooks/useObservableState';
import type {BreathingSession} from '../../tasks/breathing/BreathingSession';
import {DIMMED_COLORS} from '../../theme/colors';
import {SPACING} from '../../theme/layoutTokens';
import {AppText} from '../AppText';
import {Touchable} from '../controls/Touchable';
import {useCyclePosition, useDiscStyle} from './breathingAnimation';

const OUTLINE_DIAMETER = 236;
const HINT_DURATION_MS = 4000;
const HINT_FADE_MS = 1000;

type Props = {session: BreathingSession};

function BreathingOutline({session}: Props) {
  const clock = useObservableState(session.controller);
  const discStyle = useDiscStyle(useCyclePosition(clock));
  return (
    <Animated.View
      testID="breathing-outline"
      style={[styles.outline, discStyle]}
    />
  );
}

/** Replaces the player with one black button that ends dimming. */
export function DimmedPlayer({session}: Props) {
  const {t} = useLocale();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isInProgress = useObservableState(session.recorder) === 'inProgress';
  const hintOpacity = useSharedValue(1);
  const hintStyle = useAnimatedStyle(() => ({opacity: hintOpacity.get()}));

  useEffect(() => {
    // The default would hide the hint at once under reduced motion.
    const reduceMotion = ReduceMotion.Never;
    const fade = withTiming(0, {duration: HINT_FADE_MS, reduceMotion});
    hintOpacity.set(withDelay(HINT_DURATION_MS, fade, reduceMotion));
  }, [hintOpacity]);

  useEffect(() => {
    const setSystemBarHidden = (isHidden: boolean) =>
      navigation.setOptions({
        navigationBarHidden: isHidden,
        autoHideHomeIndicator: isHidden,
      });
    setSystemBarHidden(true);
    return () => setSystemBarHidden(false);
  }, [navigation]);

  return (
    <View style={styles.background}>
      <StatusBar hidden />
      <Touchable
        label={t('player.brighten')}
        accessibilityHint={t('player.lockHint')}
        onPress={session.endDimming}
        style={styles.button}>
        {isInProgress && <BreathingOutline session={session} />}
        <Animated.View
          testID="dim-hint"
          style={[styles.hint, {bottom: insets.bottom}, hintStyle]}>
          <AppText variant="label" isCentered style={styles.hintText}>
            {t('player.brighten')}
          </AppText>
          <AppText variant="label" isCentered style={styles.hintText}>
            {t('player.lockHint')}
          </AppText>
        </Animated.View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  background: {flex: 1, backgroundColor: DIMMED_COLORS.background},
  button: {flex: 1, alignItems: 'center'},
  outline: {
    width: OUTLINE_DIAMETER,
    height: OUTLINE_DIAMETER,
    borderRadius: OUTLINE_DIAMETER / 2,
    borderWidth: 2,
    borderColor: DIMMED_COLORS.outline,
  },
  hint: {position: 'absolute', padding: SPACING.xl},
  hintText: {color: DIMMED_COLORS.text},
});

import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {AppText} from '../components/AppText';
import {Touchable} from '../components/controls/Touchable';
import {Icon, type IconName} from '../components/Icon';
import {useLocale} from '../contexts/LocaleContext';
import {useTheme} from '../contexts/ThemeContext';
import {CARD_SHADOW, CORNER_RADIUS, SPACING} from '../theme/layoutTokens';
import type {TabParamList} from './routes';

const ICON_CIRCLE_SIZE = 38;

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Home: 'home-variant',
  Breathe: 'weather-windy',
  Training: 'target',
  Trends: 'chart-line',
  Settings: 'cog',
};

export function FloatingTabBar({state, navigation, insets}: BottomTabBarProps) {
  const {t} = useLocale();
  const {colors} = useTheme();
  // `ScreenLayout` pads its content by the reported height.
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
      style={[
        styles.container,
        {paddingBottom: Math.max(insets.bottom, SPACING.md)},
      ]}>
      <View
        testID="tab-bar"
        role="tablist"
        style={[styles.bar, {backgroundColor: colors.tabBar}]}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParamList;
          const isSelected = index === state.index;
          return (
            <Touchable
              key={route.key}
              // VoiceOver has no trait for the tab role.
              role={Platform.OS === 'ios' ? 'button' : 'tab'}
              aria-selected={isSelected}
              label={t(`tabs.${name}`)}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={t(`tabs.${name}`)}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}>
              <View
                style={[
                  styles.iconCircle,
                  {
                    backgroundColor: isSelected
                      ? colors.onPrimary
                      : colors.tabBar,
                  },
                ]}>
                <Icon
                  name={TAB_ICONS[name]}
                  size={22}
                  color={isSelected ? 'primary' : 'text'}
                />
              </View>
              <AppText
                variant={isSelected ? 'captionBold' : 'caption'}
                allowFontScaling={false}
                numberOfLines={1}>
                {t(`tabs.${name}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    bottom: 0,
  },
  bar: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    borderRadius: CORNER_RADIUS,
    boxShadow: CARD_SHADOW,
  },
  tab: {flexGrow: 1, flexShrink: 1, alignItems: 'center', paddingVertical: 6},
  iconCircle: {
    width: ICON_CIRCLE_SIZE,
    height: ICON_CIRCLE_SIZE,
    borderRadius: ICON_CIRCLE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {type ReactNode, useContext} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SPACING} from '../../theme/layoutTokens';
import {GradientBackground} from './GradientBackground';
import {ScreenHeader, type ScreenHeaderProps} from './ScreenHeader';
import {ScreenScrollView} from './ScreenScrollView';

type Props = Partial<ScreenHeaderProps> & {
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** Pass false when `children` is a virtualized list. */
  isScrollable?: boolean;
  children: ReactNode;
};

export function ScreenLayout({
  title,
  backButton,
  headerRight,
  footer,
  isScrollable = true,
  children,
}: Props) {
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const padding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: tabBarHeight ?? insets.bottom,
  };
  return (
    <View style={[styles.fill, padding]}>
      <GradientBackground />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {title !== undefined && (
          <ScreenHeader
            title={title}
            backButton={backButton}
            headerRight={headerRight}
          />
        )}
        {isScrollable ? (
          <ScreenScrollView>{children}</ScreenScrollView>
        ) : (
          children
        )}
        {footer ? (
          <View testID="screen-footer" style={styles.footer}>
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
});

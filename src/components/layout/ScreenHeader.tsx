import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocale} from '../../contexts/LocaleContext';
import {useCloseScreen} from '../../hooks/useExitGuard';
import {MAX_CONSTRAINED_FONT_SCALE, SPACING} from '../../theme/layoutTokens';
import {AppText} from '../AppText';
import {IconButton} from '../controls/IconButton';

const BACK_ICONS = {back: 'arrow-left', close: 'close'} as const;

export type ScreenHeaderProps = {
  title: string;
  /** Selects the icon and label; both kinds close the screen. */
  backButton?: keyof typeof BACK_ICONS;
  headerRight?: ReactNode;
};

export function ScreenHeader({
  title,
  backButton,
  headerRight,
}: ScreenHeaderProps) {
  const {t} = useLocale();
  const closeScreen = useCloseScreen();
  return (
    <View style={styles.header}>
      {backButton && (
        <IconButton
          icon={BACK_ICONS[backButton]}
          label={t(`common.${backButton}`)}
          onPress={closeScreen}
        />
      )}
      <AppText
        role="heading"
        variant={backButton ? 'heading' : 'title'}
        maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
        style={[styles.title, !backButton && styles.leadingTitle]}>
        {title}
      </AppText>
      {headerRight}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    paddingHorizontal: SPACING.xs,
  },
  title: {flex: 1},
  leadingTitle: {marginLeft: SPACING.md},
});

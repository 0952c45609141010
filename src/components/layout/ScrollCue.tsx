import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {CORNER_RADIUS, SPACING} from '../../theme/layoutTokens';
import {Icon} from '../Icon';

const ICON_SIZE = 18;

/** Marks the lower edge of a viewport that has more content below. */
export function ScrollCue() {
  const {colors} = useTheme();
  return (
    <View
      testID="scroll-cue"
      style={[styles.edge, {borderColor: colors.track}]}>
      <View style={[styles.badge, {backgroundColor: colors.track}]}>
        <Icon name="chevron-down" size={ICON_SIZE} color="primary" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  edge: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    borderBottomWidth: 2,
    pointerEvents: 'none',
  },
  badge: {
    paddingHorizontal: SPACING.md,
    borderTopLeftRadius: CORNER_RADIUS,
    borderTopRightRadius: CORNER_RADIUS,
  },
});

import {StyleSheet} from 'react-native';
import {SPACING} from '../../theme/layoutTokens';
import {AppText} from '../AppText';
import {Icon, type IconName} from '../Icon';
import {Touchable} from './Touchable';

type Props = {icon: IconName; label: string; onPress: () => void};

/** A low-emphasis action without a background. */
export function LinkButton({icon, label, onPress}: Props) {
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={18} color="primary" />
      <AppText variant="labelBold" color="primary">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
});

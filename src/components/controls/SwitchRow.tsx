import {StyleSheet, Switch, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {AppText} from '../AppText';
import {Row} from '../layout/Row';
import {Touchable} from './Touchable';

type Props = {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
};

/** The whole row is the control; the native switch only displays `value`. */
export function SwitchRow({label, value, onChange}: Props) {
  const {colors} = useTheme();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      label={label}
      onPress={() => onChange(!value)}>
      <Row>
        <AppText style={styles.label}>{label}</AppText>
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            thumbColor={colors.onPrimary}
            trackColor={{false: colors.textSecondary, true: colors.primary}}
            ios_backgroundColor={colors.textSecondary}
          />
        </View>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  label: {flex: 1},
  indicator: {pointerEvents: 'none'},
});

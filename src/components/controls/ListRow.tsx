import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {joinDetails} from '../../i18n/textFormat';
import {SPACING} from '../../theme/layoutTokens';
import {AppText} from '../AppText';
import {Icon, type IconName} from '../Icon';
import {Card} from '../layout/Card';
import {Touchable} from './Touchable';

type Props = {
  icon: IconName;
  title: string;
  subtitle?: string;
  /** A third line, after `detailMarker`. */
  detail?: string;
  detailMarker?: ReactNode;
  trailingIcon?: IconName;
  onPress: () => void;
  isTinted?: boolean;
  isDestructive?: boolean;
};

export function ListRow({
  icon,
  title,
  subtitle = '',
  detail = '',
  detailMarker,
  trailingIcon = 'chevron-right',
  onPress,
  isTinted,
  isDestructive,
}: Props) {
  return (
    <Touchable label={joinDetails(title, subtitle, detail)} onPress={onPress}>
      <Card isTinted={isTinted} style={styles.row}>
        <Icon name={icon} color={isDestructive ? 'error' : 'accent'} />
        <View style={styles.text}>
          <AppText variant="bodyBold" color={isDestructive ? 'error' : 'text'}>
            {title}
          </AppText>
          {subtitle !== '' && (
            <AppText variant="label" color="textSecondary">
              {subtitle}
            </AppText>
          )}
          {detail !== '' && (
            <View style={styles.detail}>
              {detailMarker}
              <AppText variant="label" color="textSecondary">
                {detail}
              </AppText>
            </View>
          )}
        </View>
        <Icon name={trailingIcon} color="textSecondary" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingRight: SPACING.sm,
  },
  text: {flex: 1},
  detail: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
});

import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {SPACING} from '../../theme/layoutTokens';
import {AppText} from '../AppText';
import {Icon, type IconName} from '../Icon';
import {Card} from '../layout/Card';

type Props = {
  icon: IconName;
  title: string;
  message: string;
  /** Controls that render below `message`. */
  children?: ReactNode;
};

export function StatusCard({icon, title, message, children}: Props) {
  useAnnouncement(title);
  return (
    <Card isTinted style={styles.card}>
      <View style={styles.summary}>
        <Icon name={icon} size={44} color="primary" />
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        <AppText variant="label" color="textSecondary" isCentered>
          {message}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.md, paddingVertical: SPACING.xl},
  summary: {alignItems: 'center', gap: SPACING.sm},
});

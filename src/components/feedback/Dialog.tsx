import type {ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../../contexts/ThemeContext';
import {SPACING} from '../../theme/layoutTokens';
import {AppText} from '../AppText';
import {Card} from '../layout/Card';

type Props = {
  title: string;
  message?: string;
  /** Called for Android's Back. */
  onDismiss: () => void;
  children: ReactNode;
};

/** A modal that is visible while the component is mounted. */
export function Dialog({title, message, onDismiss, children}: Props) {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent animationType="fade" onRequestClose={onDismiss}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, {backgroundColor: colors.scrim}]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={{marginTop: insets.top, marginBottom: insets.bottom}}
          contentContainerStyle={styles.content}>
          <Card style={styles.card}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {message !== undefined && (
              <AppText color="textSecondary">{message}</AppText>
            )}
            {children}
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {flex: 1},
  content: {flexGrow: 1, justifyContent: 'center', padding: SPACING.lg},
  card: {gap: SPACING.md, paddingVertical: SPACING.lg},
});

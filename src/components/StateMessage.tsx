// What a screen or list shows in place of its content: loading, empty, denied or failed.
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';
import { SPACING } from '../theme/metrics';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';

interface StateMessageProps {
  /** With no picture, a spinner shows. */
  picture?: ReactNode;
  title?: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function StateMessage({ picture, title, message, action }: StateMessageProps) {
  const { palette } = useAppearance();
  return (
    <View collapsable={false} aria-live="polite" style={styles.container}>
      <View style={styles.picture}>
        {picture ?? <ActivityIndicator size="large" color={palette.accentText} />}
      </View>
      {title && (
        <AppText variant="header" role="heading" isCentered>
          {title}
        </AppText>
      )}
      {message && (
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      )}
      {action && <ActionButton {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
  },
  picture: { marginBottom: SPACING.sm },
  action: { marginTop: SPACING.sm, paddingHorizontal: SPACING.xl },
});

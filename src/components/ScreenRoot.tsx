// The root of a screen: it stays clear of the keyboard, and hosts the screen's modal sheet.
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';
import { TapGuard } from './TapGuard';

interface ScreenRootProps {
  children: ReactNode;
  /** While set, it covers `children` for screen readers too. */
  sheet?: ReactNode;
}

export function ScreenRoot({ children, sheet }: ScreenRootProps) {
  const { palette } = useAppearance();
  const hasSheet = Boolean(sheet);
  return (
    <View style={[styles.fill, { backgroundColor: palette.background }]}>
      <TapGuard contentKey={hasSheet}>
        <KeyboardAvoidingView
          behavior="padding"
          collapsable={false}
          aria-hidden={hasSheet}
          style={styles.fill}
        >
          {children}
        </KeyboardAvoidingView>
        {sheet}
      </TapGuard>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

// The root of a screen: it stays clear of the keyboard, and hosts the screen's modal sheet.
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';
import { useTapGuard } from '../hooks/useTapGuard';

interface ScreenRootProps {
  children: ReactNode;
  /** While set, it covers `children` for screen readers too. */
  sheet?: ReactNode;
}

export function ScreenRoot({ children, sheet }: ScreenRootProps) {
  const { palette } = useAppearance();
  const hasSheet = Boolean(sheet);
  const pointerEvents = useTapGuard(hasSheet) ? 'none' : 'auto';
  return (
    <View style={[styles.fill, { backgroundColor: palette.background, pointerEvents }]}>
      <KeyboardAvoidingView behavior="padding" aria-hidden={hasSheet} style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
      {sheet}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

// Stops the second tap of a double tap from landing on whatever the first one put in its position.
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const GUARD_DURATION_MS = 500;

interface TapGuardProps {
  /** `children` ignore touches for GUARD_DURATION_MS after this changes. */
  contentKey: string | boolean;
  children: ReactNode;
}

export function TapGuard({ contentKey, children }: TapGuardProps) {
  const [settledKey, setSettledKey] = useState(contentKey);
  const isGuarding = settledKey !== contentKey;

  useEffect(() => {
    const timer = setTimeout(() => setSettledKey(contentKey), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [contentKey]);

  // A view that is not always native would move its children to a new parent at each change.
  return (
    <View collapsable={false} style={[styles.fill, isGuarding && styles.guarded]}>
      {children}
      {/* Takes the touch even where a descendant turns its own pointer events back on. */}
      {isGuarding && <View style={styles.cover} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  guarded: { pointerEvents: 'none' },
  cover: { position: 'absolute', inset: 0, pointerEvents: 'auto' },
});

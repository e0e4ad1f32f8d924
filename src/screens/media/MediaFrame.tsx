// The black area that holds the camera, a photo or a video, with an optional message over it.
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { RADIUS, SPACING } from '../../theme/metrics';

interface MediaFrameProps {
  children: ReactNode;
  message: ReactNode;
}

export function MediaFrame({ children, message }: MediaFrameProps) {
  const { palette } = useAppearance();
  return (
    <View style={[styles.frame, { backgroundColor: palette.mediaBackground }]}>
      {children}
      {message && (
        <ScrollView
          style={[StyleSheet.absoluteFill, { backgroundColor: palette.mediaBackground }]}
          contentContainerStyle={styles.message}
        >
          {message}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, borderRadius: RADIUS.sheet, overflow: 'hidden' },
  message: { flexGrow: 1, paddingHorizontal: SPACING.gutter },
});

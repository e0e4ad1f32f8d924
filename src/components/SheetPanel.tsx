// The panel of a ModalSheet, which slides up and is as tall as its content.
import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';
import { useScreenPadding } from '../hooks/useScreenPadding';
import { RADIUS, SPACING } from '../theme/metrics';

export const SHEET_TRANSITION_DURATION_MS = 200;
/**
 * On a busy Android phone the library's sheet can stay off screen, with no `onChange`
 * (gorhom/react-native-bottom-sheet#2721). It holds 112, so a plain view then replaces it.
 */
const OPEN_TIMEOUT_MS = 450;

interface SheetPanelProps {
  children: ReactNode;
  onClose: () => void;
}

export function SheetPanel({ children, onClose }: SheetPanelProps) {
  const { palette } = useAppearance();
  const { paddingTop, paddingBottom } = useScreenPadding();
  const [status, setStatus] = useState<'opening' | 'open' | 'timed_out'>('opening');
  const backgroundStyle = [styles.background, { backgroundColor: palette.background }];
  const scrollProps = {
    bounces: false,
    contentContainerStyle: [styles.content, { paddingBottom }],
    children,
  };

  useEffect(() => {
    if (status !== 'opening') return;
    const timer = setTimeout(() => setStatus('timed_out'), OPEN_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  if (status === 'timed_out') {
    return (
      <View testID="plain-sheet" style={[styles.plainContainer, { paddingTop }]}>
        <View style={[backgroundStyle, styles.plainPanel]}>
          <ScrollView {...scrollProps} />
        </View>
      </View>
    );
  }
  // Panning is left to the handle, so that a moving finger cannot cancel a hold.
  return (
    <BottomSheet
      accessible={false}
      animationConfigs={{ duration: SHEET_TRANSITION_DURATION_MS }}
      enableContentPanningGesture={false}
      enablePanDownToClose
      onChange={() => setStatus(current => (current === 'opening' ? 'open' : current))}
      onClose={onClose}
      topInset={paddingTop}
      backgroundStyle={backgroundStyle}
      handleIndicatorStyle={[styles.handle, { backgroundColor: palette.border }]}
    >
      <BottomSheetScrollView {...scrollProps} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  handle: { width: 48 },
  content: { gap: 10, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.sm },
  plainContainer: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  plainPanel: { flexShrink: 1, paddingTop: SPACING.xl },
});

// A page: a header, content that scrolls, and a footer that stays within thumb reach.
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useScreenPadding } from '../hooks/useScreenPadding';
import { SPACING } from '../theme/metrics';
import { ScreenRoot } from './ScreenRoot';

interface ScreenLayoutProps {
  header?: ReactNode;
  children: ReactNode;
  footer?: ReactNode;
  sheet?: ReactNode;
  /** False when `children` scroll by themselves or fill the page. */
  isScrollable?: boolean;
}

export function ScreenLayout({
  header,
  children,
  footer,
  sheet,
  isScrollable = true,
}: ScreenLayoutProps) {
  const { paddingTop, paddingBottom } = useScreenPadding();
  return (
    <ScreenRoot sheet={sheet}>
      <View style={{ paddingTop }}>{header}</View>
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: footer ? SPACING.md : paddingBottom },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && <View style={[styles.footer, { paddingBottom }]}>{footer}</View>}
    </ScreenRoot>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.gutter },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.sm },
});

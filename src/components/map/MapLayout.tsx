// A map under a rounded panel, with a header and banners floating over the map.
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useScreenPadding } from '../../hooks/useScreenPadding';
import { useWindowTraits } from '../../hooks/useWindowTraits';
import { RADIUS, SPACING } from '../../theme/metrics';
import { ScreenRoot } from '../ScreenRoot';

interface MapLayoutProps {
  /** `topInset` is the height that the header and banners cover. */
  renderMap: (topInset: number) => ReactNode;
  header: ReactNode;
  banners?: ReactNode;
  /** Stays above the panel's scrolling content. */
  panelHeader?: ReactNode;
  /** Gives the panel a constant height, for content that changes as she types. */
  isPanelTall?: boolean;
  children: ReactNode;
  footer: ReactNode;
  sheet?: ReactNode;
}

export function MapLayout({
  renderMap,
  header,
  banners,
  panelHeader,
  isPanelTall,
  children,
  footer,
  sheet,
}: MapLayoutProps) {
  const { palette, floatingShadow } = useAppearance();
  const { paddingTop, paddingBottom } = useScreenPadding();
  const { height: headerHeight, handleLayout: handleHeaderLayout } = useLayoutSize();
  const { height: bannerHeight, handleLayout: handleBannerLayout } = useLayoutSize();

  // Large text leaves no room over the map, so the banners move into the panel.
  const { hasLargeText } = useWindowTraits();
  const hasFloatingBanners = Boolean(banners) && !hasLargeText;

  return (
    <ScreenRoot sheet={sheet}>
      <View style={[styles.mapArea, hasFloatingBanners && styles.mapAreaWithBanners]}>
        <View style={styles.map}>{renderMap(headerHeight + bannerHeight)}</View>
        <View onLayout={handleHeaderLayout} style={[styles.header, { paddingTop }]}>
          {header}
        </View>
        {hasFloatingBanners && (
          <View style={styles.bannerArea}>
            <ScrollView
              onLayout={handleBannerLayout}
              style={styles.scroll}
              contentContainerStyle={styles.banners}
            >
              {banners}
            </ScrollView>
          </View>
        )}
      </View>
      <View
        style={[
          styles.panel,
          floatingShadow,
          { backgroundColor: palette.background, borderColor: palette.border, paddingBottom },
          isPanelTall && styles.tallPanel,
        ]}
      >
        {panelHeader && <View style={styles.section}>{panelHeader}</View>}
        <ScrollView
          keyboardShouldPersistTaps="handled"
          bounces={false}
          contentContainerStyle={[styles.section, styles.content]}
        >
          {hasLargeText && banners}
          {children}
        </ScrollView>
        <View style={styles.section}>{footer}</View>
      </View>
    </ScreenRoot>
  );
}

const styles = StyleSheet.create({
  mapArea: { flexGrow: 1 },
  mapAreaWithBanners: { minHeight: '36%' },
  map: { position: 'absolute', top: 0, left: 0, right: 0, bottom: -RADIUS.sheet },
  header: { pointerEvents: 'box-none' },
  bannerArea: { flexGrow: 1, height: 0, pointerEvents: 'box-none' },
  scroll: { flexGrow: 0 },
  banners: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter },
  panel: {
    flexShrink: 1,
    gap: 10,
    paddingTop: SPACING.gutter,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  tallPanel: { height: 520 },
  section: { gap: 10, paddingHorizontal: SPACING.gutter },
  content: { flexGrow: 1 },
});

// A row with a leading picture, a title and details: an outlined card, or above a hairline.
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';
import { useWindowTraits } from '../hooks/useWindowTraits';
import { RADIUS, SPACING } from '../theme/metrics';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { TouchTarget } from './TouchTarget';

interface ListRowProps {
  /** Decorative: large text takes its room. */
  leading: ReactNode;
  title: string;
  /** One line each. */
  details?: (string | null)[];
  variant?: 'hairline' | 'card' | 'selected';
  /** Short text at the end of the row, in place of the chevron. */
  value?: string;
  /** A control of its own, beside the row's target. */
  accessory?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
}

export function ListRow({
  leading,
  title,
  details = [],
  variant = 'hairline',
  value,
  accessory,
  onPress,
  isDisabled,
}: ListRowProps) {
  const { palette } = useAppearance();
  const { hasLargeText } = useWindowTraits();
  const variantStyles = {
    hairline: [styles.hairline, { borderColor: palette.border }],
    card: [styles.card, { borderColor: palette.border, backgroundColor: palette.card }],
    selected: [styles.card, styles.selected, { borderColor: palette.accentText }],
  };
  const hasChevron = onPress && value === undefined && !accessory;
  const content = (
    <>
      {!hasLargeText && leading}
      <View style={styles.text}>
        <AppText variant="rowTitle">{title}</AppText>
        {details.filter(Boolean).map(detail => (
          <AppText key={detail} variant="detail" color="textSecondary">
            {detail}
          </AppText>
        ))}
      </View>
      {value ? (
        <AppText variant="detail" color="textSecondary">
          {value}
        </AppText>
      ) : null}
      {hasChevron && <AppIcon icon={ChevronRightIcon} color="textSecondary" />}
    </>
  );

  return (
    <View style={[styles.row, variantStyles[variant]]}>
      {onPress ? (
        <TouchTarget
          aria-selected={variant === 'selected'}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={styles.main}
        >
          {content}
        </TouchTarget>
      ) : (
        <View accessible style={styles.main}>
          {content}
        </View>
      )}
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  hairline: { borderBottomWidth: StyleSheet.hairlineWidth },
  card: { borderWidth: 1, borderRadius: RADIUS.card, paddingHorizontal: SPACING.md },
  selected: { borderWidth: 2, marginHorizontal: -SPACING.md, paddingHorizontal: SPACING.md - 2 },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1, gap: 1 },
});

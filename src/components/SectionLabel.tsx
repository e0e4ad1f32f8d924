// The heading of a group of rows.
import { StyleSheet } from 'react-native';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';

interface SectionLabelProps {
  title: string;
}

export function SectionLabel({ title }: SectionLabelProps) {
  return (
    <AppText variant="section" color="textSecondary" role="heading" style={styles.label}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: SPACING.sm, marginBottom: -SPACING.xs },
});

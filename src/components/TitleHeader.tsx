// The header of a pushed screen: Back and a title, and 112 while a walk is running.
import { StyleSheet, View } from 'react-native';
import { isWalkRunning } from '../domain/walkState';
import { useWalk } from '../hooks/useWalk';
import { useWindowTraits } from '../hooks/useWindowTraits';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { EmergencyButton } from './emergency/EmergencyButton';
import { GoBackButton } from './GoBackButton';
import { HeaderBar } from './HeaderBar';

interface TitleHeaderProps {
  title: string;
}

export function TitleHeader({ title }: TitleHeaderProps) {
  const isWalking = useWalk(isWalkRunning);
  const { hasLargeText } = useWindowTraits();
  const heading = (
    <AppText variant="header" role="heading" isCentered={!hasLargeText}>
      {title}
    </AppText>
  );
  return (
    <>
      <HeaderBar leading={<GoBackButton />} trailing={isWalking ? <EmergencyButton /> : null}>
        {!hasLargeText && heading}
      </HeaderBar>
      {hasLargeText && <View style={styles.headingRow}>{heading}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  headingRow: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
});

// The header of an onboarding step: Back, progress and 112.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmergencyButton } from '../../components/emergency/EmergencyButton';
import { GoBackButton } from '../../components/GoBackButton';
import { HeaderBar } from '../../components/HeaderBar';
import { useAppearance } from '../../context/AppearanceContext';
import { RADIUS, SPACING } from '../../theme/metrics';

interface StepHeaderProps {
  stepIndex: number;
  stepCount: number;
}

export function StepHeader({ stepIndex, stepCount }: StepHeaderProps) {
  const { t } = useTranslation();
  const { palette } = useAppearance();
  return (
    <HeaderBar leading={<GoBackButton />} trailing={<EmergencyButton />}>
      <View
        accessible
        role="progressbar"
        aria-label={t('onboarding.step', { step: stepIndex + 1, total: stepCount })}
        style={styles.segments}
      >
        {Array.from({ length: stepCount }, (_, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              { backgroundColor: index <= stepIndex ? palette.accentFill : palette.border },
            ]}
          />
        ))}
      </View>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  segments: { flexDirection: 'row', gap: SPACING.xs },
  segment: { flex: 1, height: 4, borderRadius: RADIUS.pill },
});

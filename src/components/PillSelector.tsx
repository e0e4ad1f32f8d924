// A choice between a few options, as segments of one pill.
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';
import { RADIUS, SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { TouchTarget } from './TouchTarget';

interface PillSelectorProps<T> {
  label: string;
  options: readonly T[];
  value: T;
  getOptionLabel: (option: T) => string;
  onChange: (option: T) => void;
  isDisabled?: boolean;
}

export function PillSelector<T extends string>({
  label,
  options,
  value,
  getOptionLabel,
  onChange,
  isDisabled,
}: PillSelectorProps<T>) {
  const { palette } = useAppearance();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: palette.surfaceSecondary }]}
    >
      {options.map(option => (
        <TouchTarget
          key={option}
          role="radio"
          aria-checked={option === value}
          disabled={isDisabled}
          onPress={() => onChange(option)}
          style={[styles.option, option === value && { backgroundColor: palette.accentFill }]}
        >
          <AppText variant="label" color={option === value ? 'textOnFill' : 'text'} isCentered>
            {getOptionLabel(option)}
          </AppText>
        </TouchTarget>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: 2, borderRadius: RADIUS.pill },
  option: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
});

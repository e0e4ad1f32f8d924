// A labelled text input with its hint or error below it.
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';
import { RADIUS, SPACING } from '../theme/metrics';
import { getMaxFontScale, TYPOGRAPHY } from '../theme/typography';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  labelNote?: string;
  prefix?: string;
  suffix?: string;
  hint?: string;
  error?: string;
}

export function TextField({
  label,
  labelNote,
  prefix,
  suffix,
  hint,
  error,
  ...inputProps
}: TextFieldProps) {
  const { palette } = useAppearance();
  const [isFocused, setIsFocused] = useState(false);
  const focusColor = isFocused ? palette.accentText : palette.inputBorder;
  const borderColor = error ? palette.dangerText : focusColor;

  return (
    <View style={styles.field}>
      <AppText variant="label">
        {label}{' '}
        {labelNote && (
          <AppText variant="detail" color="textSecondary">
            {labelNote}
          </AppText>
        )}
      </AppText>
      <View
        style={[
          styles.box,
          { borderColor, backgroundColor: palette.card },
          (error || isFocused) && styles.emphasizedBox,
        ]}
      >
        {prefix && <AppText color="textSecondary">{prefix}</AppText>}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={getMaxFontScale(TYPOGRAPHY.body.fontSize)}
          placeholderTextColor={palette.textSecondary}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, { color: palette.text }]}
          {...inputProps}
        />
        {suffix && (
          <AppText variant="detail" color="textSecondary">
            {suffix}
          </AppText>
        )}
      </View>
      {error && (
        <View style={styles.error}>
          <AppIcon icon={CircleAlertIcon} color="dangerText" size={18} />
          <AppText
            variant="detail"
            color="dangerText"
            role="alert"
            accessibilityLiveRegion="polite"
            style={styles.errorText}
          >
            {error}
          </AppText>
        </View>
      )}
      {hint && !error && (
        <AppText variant="detail" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: 1,
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
  emphasizedBox: { borderWidth: 2, paddingHorizontal: 13, paddingVertical: 0 },
  input: { flex: 1, minWidth: 0, minHeight: 48, padding: 0, fontSize: TYPOGRAPHY.body.fontSize },
  error: { flexDirection: 'row', gap: 6 },
  errorText: { flex: 1 },
});

// An inset search input with a clear button.
import SearchIcon from 'lucide-react-native/icons/search';
import XIcon from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';
import { RADIUS, SPACING } from '../theme/metrics';
import { getMaxFontScale, TYPOGRAPHY } from '../theme/typography';
import { AppIcon } from './AppIcon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

export function SearchField({ value, onChangeText, onSubmit }: SearchFieldProps) {
  const { t } = useTranslation();
  const { palette } = useAppearance();
  return (
    <View style={[styles.box, { backgroundColor: palette.surfaceSecondary }]}>
      <AppIcon icon={SearchIcon} />
      <TextInput
        aria-label={t('search.placeholder')}
        placeholder={t('search.placeholder')}
        placeholderTextColor={palette.textSecondary}
        value={value}
        onChangeText={onChangeText}
        onSubmitEditing={() => onSubmit()}
        autoComplete="street-address"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={getMaxFontScale(TYPOGRAPHY.body.fontSize)}
        style={[styles.input, { color: palette.text }]}
      />
      {value !== '' && (
        <IconButton
          icon={XIcon}
          label={t('search.clear')}
          variant="plain"
          color="textSecondary"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.button,
  },
  input: { flex: 1, minWidth: 0, minHeight: 52, padding: 0, fontSize: TYPOGRAPHY.body.fontSize },
});

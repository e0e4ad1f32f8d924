// Text in one of the theme's styles and colours.
import { Text, type TextProps } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';
import type { ColorName } from '../theme/palettes';
import { getMaxFontScale, TYPOGRAPHY, type TextVariant } from '../theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}: AppTextProps) {
  const { palette } = useAppearance();
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(TYPOGRAPHY[variant].fontSize)}
      style={[
        TYPOGRAPHY[variant],
        { color: palette[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}

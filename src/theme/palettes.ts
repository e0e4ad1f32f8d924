// The colours of both schemes. Solid red means 112 only; amber is a check-in or a warning.

export const LIGHT_PALETTE = {
  background: '#FCFCFC',
  surfaceSecondary: '#F2F2F7',
  card: '#FFFFFF',
  border: '#E5E5E5',
  inputBorder: '#85858B',
  text: '#000000',
  textSecondary: '#6A6A6A',
  textOnFill: '#FFFFFF',
  accentFill: '#0761E0',
  accentText: '#0761E0',
  accentTint: '#EAF2FE',
  dangerFill: '#D70015',
  dangerFillPressed: '#8C000E',
  dangerHalo: 'rgba(255, 255, 255, 0.2)',
  dangerText: '#D70015',
  dangerTint: '#FFEBEA',
  warningText: '#8A5300',
  warningTint: '#FFF3E0',
  successText: '#2E7D32',
  successTint: '#E8F5E9',
  backdrop: 'rgba(0, 0, 0, 0.55)',
  shadow: 'rgba(0, 0, 0, 0.16)',
  mediaBackground: '#000000',
  recording: '#FF453A',
  mapLand: '#EDEFF2',
  mapRoad: '#FFFFFF',
  mapPark: '#D7EAD5',
  mapWater: '#CFE1F5',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

export const DARK_PALETTE: Palette = {
  ...LIGHT_PALETTE,
  background: '#1C1C1E',
  surfaceSecondary: '#2C2C2E',
  card: '#2C2C2E',
  border: '#3A3A3C',
  inputBorder: '#8E8E93',
  text: '#FFFFFF',
  textSecondary: '#AEAEB2',
  accentText: '#6CB2FF',
  accentTint: '#12294A',
  dangerText: '#FF8A80',
  dangerTint: '#3A1A1A',
  warningText: '#FFD60A',
  warningTint: '#3A2A10',
  successText: '#30D158',
  successTint: '#1A3A1A',
  shadow: 'rgba(0, 0, 0, 0.5)',
  mapLand: '#16181D',
  mapRoad: '#2A2E37',
  mapPark: '#17291D',
  mapWater: '#101F33',
};

export const PALETTES = { light: LIGHT_PALETTE, dark: DARK_PALETTE };
export type ColorScheme = keyof typeof PALETTES;

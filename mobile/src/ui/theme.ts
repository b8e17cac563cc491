import { Platform, StyleSheet, useColorScheme, type TextStyle } from 'react-native';
import { useAccount } from '../session/use-account';

const fixedColors = {
  onHero: '#FFFFFF',
  onHeroSecondary: '#BFE0E1',
  heroAccent: '#6FE0DA',
  heroTrack: '#FFFFFF33',
  backdrop: '#00000080',
  camera: '#05090B',
  cameraControl: '#1F2E34',
  onCamera: '#FFFFFF',
};

const lightColors = {
  ...fixedColors,
  background: '#F3F5F6',
  surface: '#FFFFFF',
  surfaceMuted: '#E9EDEF',
  border: '#DDE3E6',
  text: '#0F1B20',
  textSecondary: '#4F6068',
  brand: '#0B5D63',
  onBrand: '#FFFFFF',
  brandSurface: '#E0F0F0',
  hero: '#0A3F45',
  danger: '#B42318',
  dangerSurface: '#FDECEA',
  warning: '#9C4500',
  warningSurface: '#FFF0E0',
  info: '#1759B8',
  infoSurface: '#E7F0FD',
  success: '#13703A',
  successSurface: '#E3F5E9',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  ...fixedColors,
  background: '#0B1316',
  surface: '#152126',
  surfaceMuted: '#1F2E34',
  border: '#2A3A41',
  text: '#ECF2F4',
  textSecondary: '#9DB0B8',
  brand: '#5CCFCB',
  onBrand: '#04282B',
  brandSurface: '#12393C',
  hero: '#0F4A50',
  danger: '#FF9187',
  dangerSurface: '#3F1B18',
  warning: '#FFB570',
  warningSurface: '#3B2610',
  info: '#8DBBFF',
  infoSurface: '#162C4B',
  success: '#74D99A',
  successSurface: '#12331F',
};

/** The national colours of the four risk levels, equal in both themes. */
export const riskColors = {
  critical: { fill: '#D92D20', text: '#FFFFFF' },
  high: { fill: '#F78B2A', text: '#1F1200' },
  medium: { fill: '#F7CE2B', text: '#1F1A00' },
  low: { fill: '#226DD4', text: '#FFFFFF' },
};

export type Tone = 'neutral' | 'brand' | 'danger' | 'warning' | 'info' | 'success';

export const toneColorNames: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  brand: { foreground: 'brand', background: 'brandSurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  info: { foreground: 'info', background: 'infoSurface' },
  success: { foreground: 'success', background: 'successSurface' },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };
export const radius = { badge: 7, tile: 12, control: 14, card: 18, sheet: 24, pill: 999 };
export const touchTarget = { minimum: 48, primary: 56 };
export const floatingShadow = '0 6px 16px #00000038';
export const monospaceFont = Platform.select({ ios: 'Menlo', default: 'monospace' });

export const typography = {
  reading: { fontSize: 52, lineHeight: 60, fontWeight: '700', letterSpacing: -1 },
  largeTitle: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.4 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.2 },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  bodyStrong: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  secondary: { fontSize: 14, lineHeight: 19, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} satisfies Record<string, TextStyle>;

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
}

const lightTheme: Theme = { scheme: 'light', colors: lightColors };
const darkTheme: Theme = { scheme: 'dark', colors: darkColors };

export function useTheme(): Theme {
  const systemScheme = useColorScheme();
  const themeMode = useAccount((account) => account.themeMode);
  return (themeMode === 'system' ? systemScheme : themeMode) === 'dark' ? darkTheme : lightTheme;
}

/** Returns a hook that selects the current theme's style sheet. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  getStyles: (colors: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(getStyles(lightColors)),
    dark: StyleSheet.create(getStyles(darkColors)),
  };
  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}

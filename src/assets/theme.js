import {MD3DarkTheme, MD3LightTheme, configureFonts} from 'react-native-paper';

export const SPACING = {tiny: 4, small: 8, medium: 12, large: 16, huge: 24};
export const CARD_RADIUS = 10;
export const TOUCH_TARGET_SIZE = 48;

// A tone is a key that has a matching `<tone>Container` background.
const LIGHT_COLORS = {
  header: '#B8501A',
  headerAction: '#8F3D12',
  onHeader: '#FFFFFF',
  background: '#F5F5F5',
  surface: '#FFFFFF',
  onSurface: '#1C1B1A',
  outline: '#7A7672',
  outlineVariant: '#E2E0DE',
  primary: '#B8501A',
  primaryContainer: '#FFF3EB',
  secondary: '#5F5F5F',
  secondaryContainer: '#EBEAE9',
  success: '#1B6E3C',
  successContainer: '#E3F3E8',
  error: '#B00020',
  errorContainer: '#FCE6E9',
  warning: '#8A5A00',
  warningContainer: '#FFF1D1',
};

const DARK_COLORS = {
  header: '#8F3D12',
  headerAction: '#692B0A',
  onHeader: '#FFFFFF',
  background: '#141312',
  surface: '#242220',
  onSurface: '#F2EFEC',
  outline: '#948F8A',
  outlineVariant: '#45413E',
  primary: '#FFB087',
  primaryContainer: '#442513',
  secondary: '#BDB8B3',
  secondaryContainer: '#35322F',
  success: '#7ED8A0',
  successContainer: '#153522',
  error: '#FF9FA8',
  errorContainer: '#4D1820',
  warning: '#F2C265',
  warningContainer: '#3D2F0D',
};

const fonts = configureFonts({
  config: {
    displayLarge: {fontSize: 64, lineHeight: 72, fontWeight: '700', letterSpacing: -1},
    headlineMedium: {fontSize: 26, lineHeight: 34, fontWeight: '700'},
    titleLarge: {fontSize: 20, lineHeight: 26, fontWeight: '700'},
    titleMedium: {fontSize: 17, lineHeight: 24, fontWeight: '700', letterSpacing: 0},
    bodyLarge: {fontSize: 16, lineHeight: 22, letterSpacing: 0},
    labelLarge: {fontSize: 16, lineHeight: 22, fontWeight: '700', letterSpacing: 0},
  },
});

const createTheme = (baseTheme, colors) => ({
  ...baseTheme,
  fonts,
  roundness: CARD_RADIUS,
  colors: {
    ...colors,
    onPrimary: colors.surface,
    onPrimaryContainer: colors.onSurface,
    onSecondary: colors.surface,
    onSecondaryContainer: colors.onSurface,
    tertiary: colors.warning,
    tertiaryContainer: colors.warningContainer,
    onTertiary: colors.surface,
    onTertiaryContainer: colors.onSurface,
    onError: colors.surface,
    onErrorContainer: colors.onSurface,
    onBackground: colors.onSurface,
    surfaceVariant: colors.outlineVariant,
    onSurfaceVariant: colors.secondary,
    surfaceDisabled: colors.secondaryContainer,
    onSurfaceDisabled: colors.outline,
    inverseSurface: colors.onSurface,
    inverseOnSurface: colors.surface,
    inversePrimary: colors.primaryContainer,
    shadow: '#000000',
    scrim: '#000000',
    backdrop: 'rgba(0, 0, 0, 0.55)',
    elevation: {
      level0: 'transparent',
      level1: colors.surface,
      level2: colors.surface,
      level3: colors.surface,
      level4: colors.surface,
      level5: colors.surface,
    },
  },
});

export const lightTheme = createTheme(MD3LightTheme, LIGHT_COLORS);
export const darkTheme = createTheme(MD3DarkTheme, DARK_COLORS);

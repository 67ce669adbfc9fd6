import { Platform } from 'react-native';
import { configureFonts } from 'react-native-paper';

export const SOURCE_COLOR = '#1565D8';
export const MAX_CONTENT_WIDTH = 560;
export const HEADER_HEIGHT = 64;
export const MIN_TOUCH_SIZE = 48;
export const RADIUS = { chip: 8, card: 12, fab: 16, bubble: 20, sheet: 28 };

export const MONOSPACE_FONT_FAMILY = Platform.select({
  android: 'monospace',
  ios: 'Menlo',
  web: 'ui-monospace, Menlo, Consolas, "Roboto Mono", monospace',
});

const WEB_FONT_FAMILY =
  '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, "Noto Sans", "Noto Sans Arabic", system-ui, sans-serif';

/** Nastaliq script stacks letters and is clipped at Material's line heights. */
const URDU_LINE_HEIGHT_RATIO = 1.9;

/** A pale and a dark tone of eight hues, the same in both colour schemes. */
const ACCENTS = {
  blue: { background: '#D9E2FF', foreground: '#001945' },
  green: { background: '#B8F0D3', foreground: '#00391F' },
  pink: { background: '#FFD9E2', foreground: '#5A1130' },
  amber: { background: '#FFDEA6', foreground: '#412D00' },
  violet: { background: '#E9DDFF', foreground: '#37206B' },
  cyan: { background: '#C2E8FF', foreground: '#00344A' },
  orange: { background: '#FFDBCB', foreground: '#552100' },
  lime: { background: '#DAEBA6', foreground: '#283500' },
};

/** Scanners need a black-on-white QR code, and a camera preview is always dark. */
const FIXED_COLORS = {
  qrBackground: '#FFFFFF',
  qrForeground: '#000000',
  viewfinder: '#101014',
  onViewfinder: '#FFFFFF',
};

const LIGHT_COLORS = {
  success: '#1B7F3B',
  warning: '#7C5800',
  warningContainer: '#FFDEA6',
  onWarningContainer: '#271900',
};

const DARK_COLORS = {
  success: '#7DDB93',
  warning: '#F7BD48',
  warningContainer: '#5D4200',
  onWarningContainer: '#FFDEA6',
  errorContainer: '#5F1F1E',
  onErrorContainer: '#FFDAD6',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

function createFont(baseFont, language) {
  // Material's letter spacing suits only Roboto, and breaks joined scripts.
  const font = {
    ...baseFont,
    letterSpacing: 0,
    writingDirection: language.direction,
  };
  if (language.code === 'ur' && font.fontSize) {
    font.lineHeight = Math.round(font.fontSize * URDU_LINE_HEIGHT_RATIO);
  }
  if (Platform.OS === 'web') {
    font.fontFamily = WEB_FONT_FAMILY;
    // Paper aligns text "left", which only the native renderers mirror.
    font.textAlign = language.direction === 'rtl' ? 'right' : 'left';
  }
  return font;
}

/**
 * Builds the Paper theme. It does not extend `MD3LightTheme`, because importing
 * that adds every Paper component to the bundle.
 *
 * @param {object} options
 * @param {import('@pchmn/expo-material3-theme').Material3Theme} options.palette
 * @param {boolean} options.isDark
 * @param {boolean} options.isMotionReduced
 * @param {{ code: string, direction: 'ltr' | 'rtl' }} options.language
 */
export function createTheme({ palette, isDark, isMotionReduced, language }) {
  const scheme = isDark ? palette.dark : palette.light;
  return {
    version: 3,
    isV3: true,
    roundness: 4,
    dark: isDark,
    direction: language.direction,
    animation: { scale: isMotionReduced ? 0 : 1 },
    accents: ACCENTS,
    avatarColors: Object.values(ACCENTS),
    colors: {
      ...scheme,
      ...FIXED_COLORS,
      ...(isDark ? DARK_COLORS : LIGHT_COLORS),
      card: scheme.elevation.level1,
      header: scheme.elevation.level2,
      inboundBubble: isDark ? scheme.elevation.level5 : scheme.elevation.level2,
    },
    fonts: Object.fromEntries(
      Object.entries(configureFonts()).map(([variant, font]) => [
        variant,
        createFont(font, language),
      ]),
    ),
  };
}

/** @param {'info' | 'warning' | 'error' | 'primary'} tone */
export function getToneColors({ colors }, tone) {
  const [background, foreground] = {
    primary: [colors.primaryContainer, colors.onPrimaryContainer],
    info: [colors.secondaryContainer, colors.onSecondaryContainer],
    warning: [colors.warningContainer, colors.onWarningContainer],
    error: [colors.errorContainer, colors.onErrorContainer],
  }[tone];
  return { background, foreground };
}

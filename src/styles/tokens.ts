import type {TextStyle} from 'react-native';

const sharedColors = {
  /** Text and icons over the action gradient or over artwork. */
  onColor: '#FFFFFF',
  /** Text over an `onColor` fill. */
  onWhite: '#17131F',
  scrim: 'rgba(5,4,13,0.66)',
  destructiveFill: '#C2204D',
  flame: '#FF8A3D',
  violet: '#AA4EFF',
  pink: '#FF5E87',
  amber: '#F59E0B',
  green: '#22B58A',
  blue: '#2DB4E8',
  bronze: '#D98F5A',
  silver: '#B9C0D4',
  gold: '#FFC94D',
  diamond: '#9DB4FF',
};

export const darkColors = {
  ...sharedColors,
  background: '#05040D',
  surface: '#13121C',
  raisedSurface: '#1E1C2A',
  border: '#2A2838',
  /** Translucent, so that both stay visible over a page's glow. */
  track: 'rgba(200,190,255,0.16)',
  skeleton: 'rgba(200,190,255,0.12)',
  glass: 'rgba(40,38,54,0.74)',
  /** Glass where the platform does not blur. */
  denseGlass: 'rgba(36,34,49,0.96)',
  shadow: 'rgba(0,0,0,0.45)',
  text: '#FFFFFF',
  secondaryText: '#ABA8BD',
  accent: '#C48BFF',
  success: '#4FD8AF',
  error: '#FF7A9A',
  warning: '#FFB547',
  /** For icons only: its light value has a contrast of 3:1. */
  star: '#FFB547',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;

export const lightColors: Colors = {
  ...sharedColors,
  background: '#F8F6FC',
  surface: '#FFFFFF',
  raisedSurface: '#EEEAF6',
  border: '#E0DBEC',
  track: 'rgba(70,35,140,0.15)',
  skeleton: 'rgba(70,35,140,0.08)',
  glass: 'rgba(255,255,255,0.8)',
  denseGlass: 'rgba(255,255,255,0.97)',
  shadow: 'rgba(23,19,31,0.16)',
  text: '#17131F',
  secondaryText: '#5F5A70',
  accent: '#7429D6',
  success: '#0A7254',
  error: '#C2204D',
  warning: '#9A5B00',
  star: '#CC7A00',
};

export const gradients = {
  /** Keeps white text at a contrast of 4.5:1. */
  action: ['#9333EA', '#DB2F68'],
  /** For rings and marks, never under text. */
  mark: [sharedColors.violet, sharedColors.pink],
  /** Keeps a light status bar legible over artwork. */
  statusBarScrim: ['#05040DCC', '#05040D00'],
};

export const spacing = {
  xs: 4,
  sm: 8,
  md: 16,
  lg: 24,
  xl: 32,
  xxl: 48,
  gutter: 16,
};

export const radii = {poster: 12, card: 20, sheet: 28, pill: 999};

export const sizes = {
  touchTarget: 44,
  button: 50,
  tabBar: 68,
  maxContentWidth: 720,
  maxSheetWidth: 560,
  maxDialogWidth: 440,
  /** YouTube's terms require a player of at least 200×200, with nothing drawn over it. */
  minPlayerHeight: 200,
};

export const LANDSCAPE_ASPECT_RATIO = 16 / 9;

export const MAX_FONT_SCALE = 2;
/** For text in a bar that stays on screen or cannot wrap. */
export const MAX_BAR_FONT_SCALE = 1.4;

export const fonts = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  extraBold: 'Inter-ExtraBold',
};

export const typography = {
  display: {
    fontFamily: fonts.extraBold,
    fontSize: 30,
    lineHeight: 36,
    letterSpacing: -0.6,
  },
  headline: {
    fontFamily: fonts.extraBold,
    fontSize: 23,
    lineHeight: 29,
    letterSpacing: -0.4,
  },
  section: {fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 24},
  subtitle: {fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22},
  article: {fontFamily: fonts.regular, fontSize: 17, lineHeight: 27},
  body: {fontFamily: fonts.regular, fontSize: 15, lineHeight: 21},
  bodyStrong: {fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21},
  caption: {fontFamily: fonts.regular, fontSize: 13, lineHeight: 18},
  captionStrong: {fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18},
  label: {fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 16},
  overline: {
    fontFamily: fonts.semiBold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

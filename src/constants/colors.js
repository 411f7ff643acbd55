// `secondary` marks pay, `tertiary` overtime and warnings, and `error` holidays and errors.
// A tone (`primary`, `secondary`, `tertiary`, `night`, `error`, `neutral`) is a text colour with a
// matching `…Container` background.
export const LIGHT_COLORS = {
  primary: '#1565C0',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DCEBFC',
  onPrimaryContainer: '#0D47A1',
  secondary: '#2E7D32',
  onSecondary: '#FFFFFF',
  secondaryContainer: '#EBF5EC',
  tertiary: '#B34700',
  onTertiary: '#FFFFFF',
  tertiaryContainer: '#F9EBE0',
  night: '#5148C8',
  nightContainer: '#EAE9F9',
  error: '#C62828',
  onError: '#FFFFFF',
  errorContainer: '#FAE7E7',
  neutral: '#565D68',
  neutralContainer: '#E4E8EE',
  pageGradientStart: '#EDF3FB',
  background: '#F8F9FA',
  surface: '#FFFFFF',
  onSurface: '#1A1A1A',
  onSurfaceVariant: '#565D68',
  outline: '#858C97',
  outlineVariant: '#E4E8EE',
  inverseSurface: '#23272D',
  inverseOnSurface: '#F1F3F6',
  inversePrimary: '#90CAF9',
};

export const DARK_COLORS = {
  primary: '#90CAF9',
  onPrimary: '#0A2F66',
  primaryContainer: '#17375E',
  onPrimaryContainer: '#E3F2FD',
  secondary: '#81C784',
  onSecondary: '#0F3312',
  secondaryContainer: '#2B3631',
  tertiary: '#FFB74D',
  onTertiary: '#3D2300',
  tertiaryContainer: '#3A342B',
  night: '#B4AEFF',
  nightContainer: '#313340',
  error: '#FF8A80',
  onError: '#4A0B06',
  errorContainer: '#3A2E31',
  neutral: '#B4BAC4',
  neutralContainer: '#33373D',
  pageGradientStart: '#14181E',
  background: '#121212',
  surface: '#1F2226',
  onSurface: '#E8E8E8',
  onSurfaceVariant: '#B4BAC4',
  outline: '#7A818C',
  outlineVariant: '#33373D',
  inverseSurface: '#E4E8EE',
  inverseOnSurface: '#1A1A1A',
  inversePrimary: '#0D47A1',
};

/** Colours that are equal in both themes. */
export const FIXED_COLORS = {
  onHero: '#FFFFFF',
  heroBadge: 'rgba(0, 0, 0, 0.24)',
  backdrop: 'rgba(8, 12, 18, 0.56)',
};

export const HERO_GRADIENTS = {
  shift: ['#1565C0', '#0D3C8C'],
  payday: ['#2E7D32', '#1B5E20'],
};

/** The theme colour of each `ShiftPay` amount. */
export const PAY_PART_COLORS = {
  base: 'primary',
  nightAmt: 'night',
  otAmt: 'tertiary',
  holidayAmt: 'error',
  flatAllowance: 'secondary',
  transport: 'neutral',
};

export const CARD_SHADOW = '0px 1px 3px rgba(16, 32, 64, 0.12)';

/** Hexadecimal alpha suffixes for a `#RRGGBB` colour. */
export const TINT_ALPHA = { shiftLabel: '29', selection: '14' };

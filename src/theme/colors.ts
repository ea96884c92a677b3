import type { LookupOutcome } from '../domain/types';

export const lightColors = {
  background: '#F2F2F7',
  surface: '#FFFFFF',
  elevatedSurface: '#FFFFFF',
  elevatedBorder: '#FFFFFF',
  inputBackground: '#F3F1EC',
  text: '#1C1917',
  textSecondary: '#6B645F',
  border: '#E7E5E4',
  progressTrack: '#E4E3E8',
  /** For graphics only: its contrast is below 4.5:1. Text uses `accent`. */
  brand: '#EE7014',
  accent: '#AD4A00',
  accentBackground: '#FDEEE3',
  success: '#047857',
  successBackground: '#E3F7EE',
  warning: '#92400E',
  warningBackground: '#FEF3C7',
  error: '#BE123C',
  errorBackground: '#FFECEE',
  neutral: '#6B645F',
  neutralBackground: '#F3F1EC',
  urgent: '#3B2405',
  urgentBackground: '#FBBF24',
  primaryButton: '#3D3531',
  filledButtonText: '#FFFFFF',
  buttonIconBackground: 'rgba(255, 255, 255, 0.16)',
  tabBar: '#3D3531',
  tabBarBorder: '#57504A',
  selectedSegment: '#FFFFFF',
  tabIndicator: 'rgba(255, 255, 255, 0.18)',
  tabText: '#D6D3D1',
  selectedTabText: '#FFFFFF',
  backgroundTint: '#F3B07A',
  backdrop: 'rgba(20, 18, 16, 0.55)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

/** A text colour that has a matching `<tone>Background` colour. */
export type Tone = 'accent' | 'success' | 'warning' | 'error' | 'neutral' | 'urgent';

export const darkColors: Colors = {
  ...lightColors,
  background: '#141210',
  surface: '#221F1C',
  elevatedSurface: '#2E2A26',
  elevatedBorder: '#57504A',
  inputBackground: '#2E2A26',
  text: '#FAFAF9',
  textSecondary: '#A8A29E',
  border: '#3A3531',
  progressTrack: '#3A3531',
  brand: '#F5852E',
  accent: '#FDBA74',
  accentBackground: '#41291A',
  success: '#34D399',
  successBackground: '#15332A',
  warning: '#FBBF24',
  warningBackground: '#3B2C12',
  error: '#FDA4AF',
  errorBackground: '#431C24',
  neutral: '#A8A29E',
  neutralBackground: '#2E2A26',
  primaryButton: '#F5852E',
  filledButtonText: '#1C1917',
  tabBar: '#2E2A26',
  selectedSegment: '#57504A',
  backgroundTint: '#C86800',
  backdrop: 'rgba(0, 0, 0, 0.68)',
};

export const backgroundTintOpacity = { light: 0.42, dark: 0.26 };

/** Controls drawn over the camera preview, in both colour schemes. */
export const cameraColors = {
  background: '#141210',
  scrim: 'rgba(20, 18, 16, 0.68)',
  control: 'rgba(20, 18, 16, 0.72)',
  controlBorder: 'rgba(255, 255, 255, 0.22)',
  foreground: '#FFFFFF',
  inactiveOpening: 'rgba(20, 18, 16, 0.45)',
  inactiveFrame: '#A8A29E',
};

export const logoColors = { background: '#EE7014', foreground: '#FFFFFF' };

type BannerColors = {
  gradient: [start: string, end: string];
  text: string;
  iconBackground: string;
  backgroundTint: { light: string; dark: string };
};

const whiteBannerContent = { text: '#FFFFFF', iconBackground: 'rgba(255, 255, 255, 0.18)' };

export const outcomeColors: Record<LookupOutcome, BannerColors> = {
  VALID: {
    ...whiteBannerContent,
    gradient: ['#05855F', '#04684C'],
    backgroundTint: { light: '#6EE0B4', dark: '#05A070' },
  },
  ALREADY_USED: {
    text: '#3B2405',
    iconBackground: 'rgba(255, 255, 255, 0.38)',
    gradient: ['#FCD34D', '#F8B517'],
    backgroundTint: { light: '#F8CA55', dark: '#C99400' },
  },
  EXPIRED: {
    ...whiteBannerContent,
    gradient: ['#6B7280', '#4B5563'],
    backgroundTint: { light: '#A5ADBC', dark: '#7B8494' },
  },
  UNRECOGNISED: {
    ...whiteBannerContent,
    gradient: ['#DC2645', '#B3123A'],
    backgroundTint: { light: '#F9A0B0', dark: '#DC2645' },
  },
};

/** Colours over photographs and on the camera, which are the same in both themes. */
const photoColors = {
  overlay: 'rgba(2, 6, 23, 0.65)',
  onOverlay: '#FFFFFF',
  night: '#020617',
  nightMuted: '#1E293B',
  starFill: '#FBBF24',
  agreeFill: '#16A34A',
  disagreeFill: '#DC2626',
  transparent: 'transparent',
};

export const lightColors = {
  ...photoColors,
  background: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceMuted: '#EEF2F6',
  border: '#E2E8F0',
  borderStrong: '#8492A6',
  text: '#0F172A',
  textSecondary: '#475569',
  accent: '#0062CC',
  onAccent: '#FFFFFF',
  accentMuted: '#E0EEFF',
  star: '#B45309',
  starMuted: '#FEF3C7',
  success: '#166534',
  successMuted: '#DCFCE7',
  warning: '#854D0E',
  warningMuted: '#FEF9C3',
  danger: '#991B1B',
  dangerMuted: '#FEE2E2',
  uncommon: '#155E75',
  uncommonMuted: '#CFFAFE',
  rare: '#3730A3',
  rareMuted: '#E0E7FF',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...photoColors,
  background: '#020617',
  surface: '#0F172A',
  surfaceMuted: '#1E293B',
  border: '#1E293B',
  borderStrong: '#64748B',
  text: '#F8FAFC',
  textSecondary: '#94A3B8',
  accent: '#60A5FA',
  onAccent: '#020617',
  accentMuted: '#12294D',
  star: '#FBBF24',
  starMuted: '#3A2A08',
  success: '#86EFAC',
  successMuted: '#052E16',
  warning: '#FDE68A',
  warningMuted: '#422006',
  danger: '#FCA5A5',
  dangerMuted: '#450A0A',
  uncommon: '#67E8F9',
  uncommonMuted: '#083344',
  rare: '#C7D2FE',
  rareMuted: '#1E1B4B',
};

/** Foreground and background pairs with a contrast of at least 4.5:1 in both themes. */
export const tones = {
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  accent: { foreground: 'accent', background: 'accentMuted' },
  star: { foreground: 'star', background: 'starMuted' },
  success: { foreground: 'success', background: 'successMuted' },
  warning: { foreground: 'warning', background: 'warningMuted' },
  danger: { foreground: 'danger', background: 'dangerMuted' },
  uncommon: { foreground: 'uncommon', background: 'uncommonMuted' },
  rare: { foreground: 'rare', background: 'rareMuted' },
  overlay: { foreground: 'onOverlay', background: 'overlay' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

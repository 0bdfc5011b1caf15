export type ColorScheme = 'light' | 'dark';
export type AccentName = 'green' | 'blue' | 'purple' | 'orange' | 'pink';

export interface Tone {
  /** For charts, bars and outlines. Its contrast is too low for text. */
  base: string;
  /** A background for `strong` text. */
  tint: string;
  /** For text, icons and filled controls. */
  strong: string;
}

export const ACCENT_NAMES: AccentName[] = [
  'green',
  'blue',
  'purple',
  'orange',
  'pink',
];

/** Android reads `transparent`, whose value is 0, as no colour, and then draws the text in black. */
export const INVISIBLE_TEXT_COLOR = '#FFFFFF00';

export const COLORS = {
  light: {
    background: '#F9FAF9',
    surface: '#FFFFFF',
    inset: '#EFF2F0',
    text: '#111827',
    mutedText: '#5B6472',
    border: '#E5E7EB',
    onStrong: '#FFFFFF',
    switchTrack: '#C9CED6',
    switchThumb: '#FFFFFF',
    backdrop: 'rgba(0, 0, 0, 0.35)',
  },
  dark: {
    background: '#0B110D',
    surface: '#15201A',
    inset: '#1D2B23',
    text: '#F9FAFB',
    mutedText: '#A9B2BD',
    border: '#273F32',
    onStrong: '#0B110D',
    switchTrack: '#3A5546',
    switchThumb: '#FFFFFF',
    backdrop: 'rgba(0, 0, 0, 0.6)',
  },
};

/** Backgrounds for `text` and `mutedText`. */
export const NOTE_COLORS = {
  light: {
    yellow: '#FEF3C7',
    green: '#ECFCCB',
    blue: '#DBEAFE',
    purple: '#F3E8FF',
    pink: '#FFE4E6',
  },
  dark: {
    yellow: '#3B2F0B',
    green: '#23330E',
    blue: '#172A4D',
    purple: '#2E1F4F',
    pink: '#451A2B',
  },
};

export const TONES: Record<
  ColorScheme,
  Record<AccentName | 'neutral' | 'warning' | 'danger', Tone>
> = {
  light: {
    green: { base: '#10B981', tint: '#D1FAE5', strong: '#047857' },
    blue: { base: '#3B82F6', tint: '#DBEAFE', strong: '#1D4ED8' },
    purple: { base: '#8B5CF6', tint: '#EDE9FE', strong: '#6D28D9' },
    orange: { base: '#F97316', tint: '#FFEDD5', strong: '#C2410C' },
    pink: { base: '#EC4899', tint: '#FCE7F3', strong: '#BE185D' },
    neutral: { base: '#9CA3AF', tint: '#EFF2F0', strong: '#5B6472' },
    warning: { base: '#F59E0B', tint: '#FEF3C7', strong: '#92400E' },
    danger: { base: '#EF4444', tint: '#FEE2E2', strong: '#B91C1C' },
  },
  dark: {
    green: { base: '#34D399', tint: '#064E3B', strong: '#34D399' },
    blue: { base: '#93C5FD', tint: '#1E3A8A', strong: '#93C5FD' },
    purple: { base: '#C4B5FD', tint: '#4C1D95', strong: '#C4B5FD' },
    orange: { base: '#FBBF24', tint: '#5C2A0C', strong: '#FBBF24' },
    pink: { base: '#F9A8D4', tint: '#7A163E', strong: '#F9A8D4' },
    neutral: { base: '#6B7280', tint: '#1D2B23', strong: '#A9B2BD' },
    warning: { base: '#F59E0B', tint: '#3B2A0B', strong: '#FCD34D' },
    danger: { base: '#EF4444', tint: '#401616', strong: '#FCA5A5' },
  },
};

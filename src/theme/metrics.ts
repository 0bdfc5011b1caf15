export const GUTTER = 20;
export const GAP = 12;
export const TOUCH_TARGET = 44;
export const DOUBLE_TAP = { timeoutMs: 400, radius: 22 };
export const TOAST_TIMEOUT_MS = 5000;
export const TAB_BAR = { height: 70, inset: 15 };

export const RADII = {
  input: 14,
  button: 16,
  card: 20,
  hero: 28,
  header: 32,
  pill: 999,
};

export const SHADOWS = {
  card: '0 4px 12px rgba(0, 0, 0, 0.04)',
  floating: '0 8px 20px rgba(0, 0, 0, 0.14)',
};

export const MAX_TEXT_SCALE = 1.3;

export const TEXT_STYLES = {
  display: {
    fontSize: 40,
    lineHeight: 48,
    fontWeight: '800',
    letterSpacing: -1,
  },
  title: {
    fontSize: 30,
    lineHeight: 36,
    fontWeight: '800',
    letterSpacing: -0.7,
  },
  section: {
    fontSize: 20,
    lineHeight: 26,
    fontWeight: '800',
    letterSpacing: -0.4,
  },
  composer: { fontSize: 18, lineHeight: 27, fontWeight: '400' },
  row: { fontSize: 16, lineHeight: 21, fontWeight: '600', letterSpacing: -0.1 },
  button: { fontSize: 15, lineHeight: 20, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  preview: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  chip: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  micro: {
    fontSize: 10,
    lineHeight: 13,
    fontWeight: '700',
    letterSpacing: -0.1,
  },
  label: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const;

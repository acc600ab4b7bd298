import type { TextStyle } from 'react-native';

export const color = {
  screen: '#121212',
  card: '#1e1e1e',
  raised: '#2a2a2a',
  line: '#333333',
  scrim: 'rgba(0, 0, 0, 0.6)',
  clear: 'transparent',
  accentFaint: 'rgba(79, 172, 254, 0.1)',
  accentSoft: 'rgba(79, 172, 254, 0.2)',
  accentLine: 'rgba(79, 172, 254, 0.3)',
  alarm: '#ff3b30',
} as const;

/** The colours of text and icons. */
export const ink = {
  plain: '#ffffff',
  muted: '#a0a0a0',
  accent: '#4facfe',
  onAccent: '#0b1a28',
  good: '#4cd964',
  warning: '#f5a623',
  bad: '#ff6b61',
} as const;
export type Ink = keyof typeof ink;

/** The tint behind each ink that can carry a status. */
export const wash = {
  muted: color.raised,
  accent: 'rgba(79, 172, 254, 0.15)',
  good: 'rgba(76, 217, 100, 0.15)',
  warning: 'rgba(245, 166, 35, 0.15)',
  bad: 'rgba(255, 59, 48, 0.12)',
} as const;
export type Tone = keyof typeof wash;

export const space = { hair: 4, tight: 8, snug: 12, base: 16, loose: 24, wide: 32 } as const;

export const corner = { bar: 4, card: 8, button: 12, sheet: 16, chip: 20, round: 999 } as const;

export const shadow = {
  glow: '0 2px 10px rgba(79, 172, 254, 0.35)',
  lifted: '0 8px 24px rgba(0, 0, 0, 0.6)',
} as const;

export const size = {
  touch: 44,
  /** From this width, list and detail stand side by side. */
  tablet: 768,
  listPane: 400,
  sheet: 520,
  /** The widest that a column of reading or a form grows. */
  column: 820,
} as const;

/** Text follows the system's size up to WCAG's 200%. iOS goes on to 357%, where a title's word outgrows a phone. */
export const MAX_FONT_SCALE = 2;

export const typeScale = {
  title: { fontSize: 28, fontWeight: '700' },
  section: { fontSize: 20, fontWeight: '600' },
  card: { fontSize: 18, fontWeight: '700' },
  row: { fontSize: 16, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22 },
  /** Beside a large figure, on the same line. */
  aside: { fontSize: 16, fontWeight: '400' },
  control: { fontSize: 14, fontWeight: '600' },
  label: { fontSize: 13, fontWeight: '600' },
  detail: { fontSize: 13, lineHeight: 18 },
  badge: { fontSize: 12, fontWeight: '700' },
} as const satisfies Record<string, TextStyle>;

import type { Role } from '../domain/roles';

type Scheme = 'light' | 'dark';

/** A colour for text and icons, with the tint that goes behind it. */
export type Tint = { ink: string; soft: string };

const light = {
  background: '#F7F1E3',
  surface: '#FFFCF5',
  /** Tracks, and rows that can't be chosen. */
  inset: '#EDE5D1',
  line: '#DCD1B8',
  /** The edge of a control. */
  outline: '#7E7C86',
  text: '#1A2040',
  muted: '#43475F',
  accent: '#233580',
  onAccent: '#FFFCF5',
  accentSoft: '#E2E5F4',
  /** For problems only. */
  problem: '#8F1616',
  problemSoft: '#FBE7E1',
  scrim: '#10152E99',
};

export type Colors = typeof light;

const dark: Colors = {
  background: '#10152E',
  surface: '#1B2245',
  inset: '#272F57',
  line: '#343D6B',
  outline: '#8087AD',
  text: '#F6F0E2',
  muted: '#C5C8DE',
  accent: '#F6BF4F',
  onAccent: '#1C1503',
  accentSoft: '#232E70',
  problem: '#FFB4A9',
  problemSoft: '#451B26',
  scrim: '#000000B3',
};

/** `solid` is for bars and bands, which carry no text. */
type RoleColors = Tint & { solid: string };

export type Theme = { scheme: Scheme; colors: Colors; roles: Record<Role, RoleColors> };

export const THEME: Record<Scheme, Theme> = {
  light: {
    scheme: 'light',
    colors: light,
    roles: {
      bell: { ink: '#5C4100', soft: '#F8E7B0', solid: '#A87900' },
      drum: { ink: '#0A4D45', soft: '#D3EDE3', solid: '#17857A' },
      largeDrum: { ink: '#542A80', soft: '#ECE1F8', solid: '#7A4BB0' },
    },
  },
  dark: {
    scheme: 'dark',
    colors: dark,
    roles: {
      bell: { ink: '#F3DE8A', soft: '#3A3315', solid: '#E3C65A' },
      drum: { ink: '#8FE3CE', soft: '#113A3A', solid: '#4FC4AB' },
      largeDrum: { ink: '#DCC2FF', soft: '#37285C', solid: '#B08BEB' },
    },
  },
};

export const SPACE = { xxs: 2, xs: 4, s: 8, m: 12, l: 16, xl: 24 } as const;

export const RADIUS = { tag: 4, control: 8, card: 10, sheet: 20 } as const;

export const BORDER = { thin: 1, thick: 2, band: 6 } as const;

export const SIZE = {
  target: 48,
  mainButton: 56,
  tabBar: 60,
  smallIcon: 18,
  icon: 22,
  largeIcon: 30,
} as const;

/** Fills a phone's width. On a tablet it stops growing, so that lines stay short enough to read. */
export const CONTENT_COLUMN = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;

export const OPACITY = { pressed: 0.6, disabled: 0.4 } as const;

/** Multiples of the usual text size. */
export const TEXT_SCALE = {
  /** Beyond this, words no longer fit side by side on a small phone. */
  sideBySide: 1.25,
  icon: 1.35,
  /** What never scrolls away stops growing here, or it would leave no room for what does. */
  bar: 1.5,
} as const;

export const TYPE = {
  /** To be read from across the street. */
  poster: { fontSize: 40, lineHeight: 50, fontWeight: '800' },
  /** Names on a turn's page. */
  name: { fontSize: 26, lineHeight: 34, fontWeight: '700' },
  title: { fontSize: 21, lineHeight: 28, fontWeight: '700' },
  strong: { fontSize: 17, lineHeight: 24, fontWeight: '600' },
  body: { fontSize: 17, lineHeight: 24, fontWeight: '400' },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  detail: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
} as const;

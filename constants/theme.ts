export type Tone = 'neutral' | 'info' | 'positive' | 'caution' | 'negative';

export interface Theme {
  isDark: boolean;
  background: string;
  surface: string;
  /** Dividers and card outlines. */
  border: string;
  /** Outlines of controls, which need a contrast ratio of 3. */
  borderStrong: string;
  ink: string;
  inkMuted: string;
  /** Text on an `ink` fill. */
  onInk: string;
  accent: string;
  onAccent: string;
  scrim: string;
  /** Each `ink` has a contrast ratio of at least 4.5 on its `fill`, on `surface` and on `background`. */
  tones: Record<Tone, { fill: string; ink: string }>;
}

export const lightTheme: Theme = {
  isDark: false,
  background: '#F6F1E7',
  surface: '#FFFDF8',
  border: '#DED6C6',
  borderStrong: '#858792',
  ink: '#16233F',
  inkMuted: '#545D70',
  onInk: '#FFFDF8',
  accent: '#BE3519',
  onAccent: '#FFFFFF',
  scrim: 'rgba(15, 22, 36, 0.55)',
  tones: {
    neutral: { fill: '#EBE5D8', ink: '#3B465E' },
    info: { fill: '#DFEAF7', ink: '#17497F' },
    positive: { fill: '#DCEFDF', ink: '#155C35' },
    caution: { fill: '#FAEBC4', ink: '#6F4A00' },
    negative: { fill: '#FBE2DA', ink: '#9C2A12' },
  },
};

export const darkTheme: Theme = {
  isDark: true,
  background: '#0F1624',
  surface: '#1A2336',
  border: '#2F3A52',
  borderStrong: '#717C95',
  ink: '#F2EDE2',
  inkMuted: '#AAB2C3',
  onInk: '#0F1624',
  accent: '#FF8A6B',
  onAccent: '#22100A',
  scrim: 'rgba(0, 0, 0, 0.7)',
  tones: {
    neutral: { fill: '#29334A', ink: '#D2D7E2' },
    info: { fill: '#1A3354', ink: '#A9CDF7' },
    positive: { fill: '#16392C', ink: '#93DFB0' },
    caution: { fill: '#3D3114', ink: '#F4D07A' },
    negative: { fill: '#47231E', ink: '#FFB5A1' },
  },
};

/** Android's touch ripple. A translucent mid grey shows on both light and dark fills. */
export const RIPPLE_COLOR = 'rgba(133, 135, 146, 0.3)';

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { sm: 4, md: 8, lg: 16, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const MAX_COLUMN_WIDTH = 640;

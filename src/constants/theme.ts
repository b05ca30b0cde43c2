export const colors = {
  ground: '#0B1A1F',
  panel: '#0D2832',
  text: '#FFFFFF',
  textSoft: '#B4E4DD',
  textMuted: '#9CA3AF',
  accent: '#14B8A6',
  accentBright: '#4ECFBF',
  gold: '#FBBF24',
  /** For AI icons and fills. Small text takes `violetText`. */
  violet: '#8B5CF6',
  violetText: '#A78BFA',
  success: '#10B981',
  warning: '#F59E0B',
  /** For icons and borders. Messages take `dangerText`, and fills `dangerFill`. */
  danger: '#EF4444',
  dangerText: '#FCA5A5',
  dangerFill: '#DC2626',
  divider: 'rgba(20, 184, 166, 0.2)',
  selected: 'rgba(20, 184, 166, 0.12)',
  scrim: 'rgba(0, 0, 0, 0.7)',
  card: 'rgba(255, 255, 255, 0.05)',
  cardBorder: 'rgba(255, 255, 255, 0.1)',
  field: 'rgba(0, 0, 0, 0.3)',
  fieldBorder: 'rgba(20, 184, 166, 0.6)',
  black: '#000000',
} as const;
export type ColorName = keyof typeof colors;

/** A `#RRGGBB` token at the given opacity. */
export const tint = (hex: string, opacity: number): string =>
  hex +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');

/** What a colour means, with the shade that fills and the shade that can be read as small text. */
export const tones = {
  accent: { fill: colors.accent, text: 'accentBright' },
  ai: { fill: colors.violet, text: 'violetText' },
  pro: { fill: colors.gold, text: 'gold' },
  success: { fill: colors.success, text: 'success' },
  warning: { fill: colors.warning, text: 'warning' },
  danger: { fill: colors.danger, text: 'dangerText' },
  neutral: { fill: colors.textMuted, text: 'textSoft' },
} as const satisfies Record<string, { fill: string; text: ColorName }>;
export type Tone = keyof typeof tones;

export const radii = { small: 8, control: 12, button: 14, card: 16, large: 20, sheet: 24 } as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const sizes = {
  /** The least that a thumb can hit. */
  touch: 44,
  control: 56,
  /** Text columns stop growing here. */
  column: 720,
  wideColumn: 1200,
  /** From this window width, screens lay out side by side. */
  wideWindow: 900,
} as const;

export const motion = {
  tapMs: 200,
  fadeMs: 300,
  gentle: { damping: 20, stiffness: 120, mass: 1 },
  lively: { damping: 15, stiffness: 150, mass: 1 },
  pressedOpacity: 0.75,
} as const;

export const glow = (hex: string): string => `0 4px 16px ${tint(hex, 0.5)}`;

/** Every colour that carries text reaches a contrast of 4.5:1 on the grounds it is used with. */
export const colors = {
  green: '#267D5B',
  amber: '#A25D20',
  blue: '#2475A2',
  red: '#CC2121',
  page: '#F3F2F0',
  card: '#FFFFFF',
  text: '#111827',
  secondary: '#666F7F',
  divider: '#E5E7EB',
  fieldBorder: '#8B95A4',
  chipBorder: '#C3C9D2',
  onColor: '#FFFFFF',
  night: '#000000',
  clear: 'transparent',
  shade: 'rgba(0, 0, 0, 0.2)',
  scrim: 'rgba(0, 0, 0, 0.5)',
  nightControl: '#2B2F36',
  mark: '#FF3B30',
  grid: '#DDE3EA',
} as const;

export const GRADIENT = [colors.green, colors.amber] as const;

/** A pale ground and the ink that reads on it, for pills, notices and icon discs. */
export const tones = {
  good: { ground: '#E1F2EA', ink: '#1B5E44' },
  warning: { ground: '#FBEEDF', ink: '#7F4714' },
  info: { ground: '#E2F0F8', ink: '#1B5A7E' },
  bad: { ground: '#FDE7E7', ink: '#A31616' },
  neutral: { ground: '#ECEDEF', ink: '#444C59' },
} as const;
export type Tone = keyof typeof tones;

export const shadows = {
  card: '0 4px 14px rgba(15, 23, 42, 0.07)',
  raised: '0 6px 18px rgba(15, 23, 42, 0.22)',
  bar: '0 -3px 10px rgba(15, 23, 42, 0.08)',
} as const;

import type { ColorName } from './tokens';

/** The text color and background of each tinted element. */
export const TONES = {
  primary: { color: 'primary', backgroundClass: 'bg-primarySubtle' },
  warning: { color: 'warning', backgroundClass: 'bg-warningSubtle' },
  danger: { color: 'danger', backgroundClass: 'bg-dangerSubtle' },
  neutral: { color: 'textSecondary', backgroundClass: 'bg-neutralSubtle' },
} satisfies Record<string, { color: ColorName; backgroundClass: string }>;

export type Tone = keyof typeof TONES;

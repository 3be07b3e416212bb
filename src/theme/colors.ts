export const lightColors = {
  page: '#f9fafb',
  card: '#ffffff',
  fill: '#f3f4f6',
  border: '#e5e7eb',
  strongBorder: '#d1d5db',
  inputBorder: '#868f9d',
  text: '#111827',
  secondaryText: '#4b5563',
  /** Meets the 4.5 contrast ratio on `page` and `card` only. */
  mutedText: '#6b7280',
  primary: '#2563eb',
  /** Text and icons on `primary`, `lost`, `confirmed` and the gradients. */
  onPrimary: '#ffffff',
  link: '#1d4ed8',
  accent: '#2563eb',
  tint: '#eff6ff',
  strongTint: '#dbeafe',
  lost: '#dc2626',
  confirmed: '#15803d',
  dangerText: '#b91c1c',
  dangerFill: '#fef2f2',
  dangerBorder: '#fecaca',
  successText: '#166534',
  successFill: '#dcfce7',
  warningText: '#854d0e',
  warningFill: '#fef3c7',
  purpleText: '#7e22ce',
  purpleFill: '#f3e8ff',
  backdrop: 'rgba(17, 24, 39, 0.5)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  page: '#111827',
  card: '#1f2937',
  fill: '#374151',
  border: '#374151',
  strongBorder: '#4b5563',
  inputBorder: '#7b8494',
  text: '#f9fafb',
  secondaryText: '#d1d5db',
  mutedText: '#9ca3af',
  link: '#93c5fd',
  accent: '#93c5fd',
  tint: '#172a52',
  strongTint: '#1e3a8a',
  dangerText: '#fca5a5',
  dangerFill: '#3b1d24',
  dangerBorder: '#7f2d33',
  successText: '#86efac',
  successFill: '#14412b',
  warningText: '#fcd34d',
  warningFill: '#45320f',
  purpleText: '#d8b4fe',
  purpleFill: '#3b2166',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

/** Foreground and background pairs for badges, notices and icon tiles. */
export const tones = {
  neutral: { foreground: 'secondaryText', background: 'fill' },
  info: { foreground: 'link', background: 'tint' },
  success: { foreground: 'successText', background: 'successFill' },
  warning: { foreground: 'warningText', background: 'warningFill' },
  danger: { foreground: 'dangerText', background: 'dangerFill' },
  purple: { foreground: 'purpleText', background: 'purpleFill' },
  lost: { foreground: 'onPrimary', background: 'lost' },
  confirmed: { foreground: 'onPrimary', background: 'confirmed' },
  primary: { foreground: 'onPrimary', background: 'primary' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

export const gradients = {
  brand: ['#1d4ed8', '#3b82f6'],
  pass: ['#172554', '#1e3a8a'],
} as const;

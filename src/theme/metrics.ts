export const spacing = { xxs: 2, xs: 4, s: 6, m: 8, l: 12, xl: 16, xxl: 20, xxxl: 24 } as const;

export const radii = {
  smallTile: 10,
  control: 12,
  itemTile: 14,
  card: 16,
  bubble: 20,
  sheet: 24,
  pill: 999,
} as const;

export const sizes = {
  smallTile: 32,
  rowTile: 40,
  touchTarget: 44,
  input: 48,
  button: 52,
  header: 56,
} as const;

export const iconSizes = { xs: 12, s: 14, m: 16, l: 18, xl: 20, xxl: 22 } as const;

export const shadows = {
  card: '0 2px 6px rgba(17, 24, 39, 0.04)',
  floating: '0 4px 12px rgba(17, 24, 39, 0.12)',
  sheet: '0 -4px 16px rgba(17, 24, 39, 0.1)',
} as const;

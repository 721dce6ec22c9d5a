export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const radius = {
  input: 12,
  button: 14,
  card: 16,
  summaryCard: 20,
  sheet: 24,
  pill: 999,
} as const;

export const sizes = {
  control: 48,
  touchTarget: 44,
  floatingAction: 60,
  maxContentWidth: 680,
} as const;

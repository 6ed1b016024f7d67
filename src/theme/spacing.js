export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = {
  sheet: 28,
  card: 20,
  button: 16,
  field: 14,
  iconButton: 12,
};

export const sizes = { touchTarget: 44, field: 50, button: 52 };

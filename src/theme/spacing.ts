export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export type SpacingName = keyof typeof spacing;

export const radii = { control: 14, card: 16, sheet: 24, round: 999 } as const;

export const sizes = { control: 52, touchTarget: 44 } as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radius = { photo: 12, field: 14, row: 16, card: 20, bar: 24, header: 32, round: 999 } as const;

/** Sizes that a gloved thumb can hit. */
export const target = { least: 48, main: 56 } as const;

export const widths = { form: 680, wide: 1100, twoColumnsFrom: 720 } as const;

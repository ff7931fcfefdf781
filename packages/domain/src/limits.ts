/** Every size the product promises to handle. The app enforces them at entry and the server again. */
export const LIMITS = {
  shortText: 200,
  caption: 300,
  addressBlock: 1_000,
  longText: 10_000,
  footer: 20_000,
  moneyCents: 99_999_999,
  taxRate: 25_000,
  extraRecipients: 5,
  recipientsPerSend: 10,
  findings: 300,
  photosPerFinding: 10,
  photosPerInspection: 500,
  payments: 200,
  marksPerPhoto: 30,
  strokes: 1_000,
  pointsPerStroke: 1_000,
  uploadBytes: 15 * 1024 * 1024,
  uploadPixels: 50_000_000,
} as const;

export const BUILDING_RANGES = {
  yearBuilt: { min: 1600, max: 2100 },
  stories: { min: 1, max: 200 },
  sqft: { min: 1, max: 9_999_999 },
} as const;

export const STORED_PHOTO = { longEdge: 1600, thumbnailEdge: 320, jpegQuality: 0.7 } as const;

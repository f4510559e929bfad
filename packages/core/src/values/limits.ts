/** Every stated limit, so that forms, the server and the docs agree. */
export const LIMITS = {
  photoBytes: 50 * 1024 * 1024,
  photoPixels: 100_000_000,
  homePhotoBytes: 15 * 1024 * 1024,
  homePhotosPerDay: 36,
  activeSitesPerAngle: 40,
  sameSiteDistance: 0.03,
  densityPerCm2: 500,
  reportVisits: 60,
  homeLabels: 6,
  checkInDays: 14,
  importRows: 50_000,
  importBytes: 20 * 1024 * 1024,
  importBatch: 250,
  importPhotos: 200,
  statement: 600,
  shortText: 120,
  message: 2_000,
  notes: 20_000,
} as const;

/** The longest side, in pixels, of a photo's two small sizes. */
export const PHOTO_SIDES = { thumb: 320, preview: 1600 } as const;

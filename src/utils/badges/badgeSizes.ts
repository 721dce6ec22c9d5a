import type { PageSize } from '../../services/Printer';

const POINTS_PER_MILLIMETER = 72 / 25.4;

function convertMillimeters(width: number, height: number): PageSize {
  return {
    width: Math.round(width * POINTS_PER_MILLIMETER),
    height: Math.round(height * POINTS_PER_MILLIMETER),
  };
}

export const A4_PAGE = convertMillimeters(210, 297);

export const BADGE_SIZES = {
  standard: { width: 288, height: 216 },
  label: convertMillimeters(100, 62),
  card: convertMillimeters(86, 54),
  // A6 is 148 mm high, which would round to a height that does not fit twice on A4.
  a6: { width: 297, height: 419 },
} satisfies Record<string, PageSize>;

export type BadgeSizeName = keyof typeof BADGE_SIZES;

export const BADGE_SIZE_NAMES = Object.keys(BADGE_SIZES) as BadgeSizeName[];

export function resolveBadgeSizeName(savedName: string | null): BadgeSizeName {
  return BADGE_SIZE_NAMES.find((name) => name === savedName) ?? 'standard';
}

/** How many badges of `size` fit across and down `page`. */
export function calculateGrid(size: PageSize, page: PageSize) {
  const columnCount = Math.floor(page.width / size.width);
  const rowCount = Math.floor(page.height / size.height);
  return { columnCount, rowCount, badgeCount: columnCount * rowCount };
}

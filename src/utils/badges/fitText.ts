/** Tall enough for Arabic ascenders and descenders. */
export const LINE_HEIGHT = 1.3;

const MIN_FONT_SIZE = 4;
const SPACE_WIDTH = 0.26;

// Upper bounds of glyph widths in IBM Plex Sans Arabic SemiBold, in ems. The first match applies.
const GLYPH_WIDTHS: readonly [RegExp, number][] = [
  [/[\p{M}\p{Cf}]/u, 0],
  [/[ijlI.,:;'’!|اأإآ]/, 0.42],
  [/[frt()-]/, 0.42],
  [/[mwMW@%æœÆŒ]/, 1],
  [/[a-zß-ſ0-9]/, 0.62],
  [/[A-ZÀ-Þ]/, 0.74],
  [/[بتثنيئلرز]/, 0.45],
  [/[سشصض]/, 0.95],
  [/[\u0600-\u06ff]/, 0.68],
];
const DEFAULT_GLYPH_WIDTH = 1.25;
// The last letter of an Arabic word takes its wider final form.
const FINAL_FORM_PATTERN = /[بتثنيئلسشصضفقكى]$/;
const FINAL_FORM_EXTRA_WIDTH = 0.45;

interface TextBox {
  width: number;
  height: number;
  maxFontSize: number;
}

function estimateWordWidth(word: string): number {
  const widths = [...word].map(
    (glyph) => GLYPH_WIDTHS.find(([pattern]) => pattern.test(glyph))?.[1] ?? DEFAULT_GLYPH_WIDTH,
  );
  const extraWidth = FINAL_FORM_PATTERN.test(word) ? FINAL_FORM_EXTRA_WIDTH : 0;
  return widths.reduce((total, width) => total + width, extraWidth);
}

function countLines(wordWidths: readonly number[], lineWidth: number): number {
  let lineCount = 0;
  let freeWidth = 0;
  for (const width of wordWidths) {
    if (SPACE_WIDTH + width <= freeWidth) {
      freeWidth -= SPACE_WIDTH + width;
    } else {
      // A word that is split leaves up to one glyph unused on each line.
      lineCount += width <= lineWidth ? 1 : Math.ceil(width / (lineWidth - DEFAULT_GLYPH_WIDTH));
      freeWidth = lineWidth - width;
    }
  }
  return lineCount;
}

/**
 * Returns the largest font size at which `text` fits `box`, in the unit of `box`. It is estimated
 * because Android prints HTML with JavaScript off, so the page cannot measure itself.
 * A word is split only when keeping it whole would need less than a third of `maxFontSize`.
 */
export function fitFontSize(text: string, { width, height, maxFontSize }: TextBox): number {
  const wordWidths = text.split(/\s+/).map(estimateWordWidth);
  const wholeWordSize = Math.max(width / Math.max(...wordWidths), maxFontSize / 3);
  let fontSize = Math.floor(Math.min(maxFontSize, wholeWordSize) * 2) / 2;
  while (
    fontSize > MIN_FONT_SIZE &&
    countLines(wordWidths, width / fontSize) * fontSize * LINE_HEIGHT > height
  ) {
    fontSize -= 0.5;
  }
  return fontSize;
}

const ARABIC_INDIC_ZERO = 0x0660;
const EXTENDED_ARABIC_INDIC_ZERO = 0x06f0;

/** Replaces Arabic-Indic and Persian digits with ASCII digits. */
export function toAsciiDigits(text: string): string {
  return text.replace(/[٠-٩۰-۹]/g, (digit) => {
    const code = digit.charCodeAt(0);
    const zero =
      code >= EXTENDED_ARABIC_INDIC_ZERO ? EXTENDED_ARABIC_INDIC_ZERO : ARABIC_INDIC_ZERO;
    return String(code - zero);
  });
}

/**
 * Converts typed `text` to a non-negative decimal string, or returns null when it is not one.
 * A comma is a thousands separator before groups of three digits (`1,250`), and otherwise the
 * decimal separator (`12,5`), which is the only one on some regions' keypads.
 */
export function parseDecimal(text: string): string | null {
  const asciiText = toAsciiDigits(text).replace(/[\s٬]/g, '').replace(/٫/g, '.').replace(/،/g, ',');
  const hasGrouping = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/.test(asciiText);
  const decimal = hasGrouping ? asciiText.replace(/,/g, '') : asciiText.replace(',', '.');
  if (!/^(\d+\.?\d*|\.\d+)$/.test(decimal)) return null;
  return decimal.replace(/^\./, '0.').replace(/\.$/, '');
}

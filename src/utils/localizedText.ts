type LocalizedText = { ar: string | null; en: string | null };

/** Returns the text in `language`, or in the other language when it is blank. */
export function getLocalizedText(text: LocalizedText, language: keyof LocalizedText): string {
  return text[language] ?? text.en ?? text.ar ?? '';
}

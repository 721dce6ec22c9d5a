import type { VariableValues } from '../../api/messages';

const PLACEHOLDER_PATTERN = /(\{\{[^{}]*\}\})/;
const VALUE_KEYS = { guest_name: 'guestName', event_name: 'eventName', qr_link: 'qrLink' } as const;

export type Variable = keyof typeof VALUE_KEYS;
export const VARIABLES = ['guest_name', 'event_name', 'qr_link'] as const satisfies Variable[];

/** `blank` is a placeholder that no variable fills. */
export type TextPart = { text: string; kind: 'text' | 'blank' | Variable };
export type TextSelection = { start: number; end: number };

export function formatPlaceholder(name: string): string {
  return `{{${name}}}`;
}

/** Fills `text` in one pass, so braces inside a value stay text. */
export function splitTemplateText(text: string, values: VariableValues): TextPart[] {
  return text.split(PLACEHOLDER_PATTERN).map((part, index) => {
    if (index % 2 === 0) return { text: part, kind: 'text' };
    const variable = VARIABLES.find((name) => name === getPlaceholderName(part));
    return variable
      ? { text: values[VALUE_KEYS[variable]], kind: variable }
      : { text: part, kind: 'blank' };
  });
}

/** Replaces each placeholder's name with `getName(name)`. */
export function renamePlaceholders(text: string, getName: (name: string) => string): string {
  return text
    .split(PLACEHOLDER_PATTERN)
    .map((part, index) => (index % 2 ? formatPlaceholder(getName(getPlaceholderName(part))) : part))
    .join('');
}

/** Puts `variable` in place of `selection`, or at the end when there is none. */
export function insertVariable(text: string, variable: Variable, selection?: TextSelection) {
  const { start, end } = selection ?? { start: text.length, end: text.length };
  const head = text.slice(0, start) + formatPlaceholder(variable);
  return { text: head + text.slice(end), cursorIndex: head.length };
}

function getPlaceholderName(placeholder: string): string {
  return placeholder.slice(2, -2).trim();
}

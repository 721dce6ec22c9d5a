import { useRef } from 'react';
import type { TextInputSelectionChangeEvent } from 'react-native';

import { insertVariable, type TextSelection, type Variable } from './templateText';

type TextFieldName = 'subject' | 'body';

type Cursor = { fieldName: TextFieldName; selection?: TextSelection };

/** Inserts a variable at the cursor of the field that was edited last. */
export function useVariableInsertion(
  getText: (fieldName: TextFieldName) => string,
  setText: (fieldName: TextFieldName, text: string) => void,
) {
  const cursorRef = useRef<Cursor>({ fieldName: 'body' });

  function trackFocus(fieldName: TextFieldName) {
    if (cursorRef.current.fieldName !== fieldName) cursorRef.current = { fieldName };
  }

  function trackSelection(fieldName: TextFieldName, event: TextInputSelectionChangeEvent) {
    cursorRef.current = { fieldName, selection: event.nativeEvent.selection };
  }

  function insertAtCursor(variable: Variable) {
    const { fieldName, selection } = cursorRef.current;
    const { text, cursorIndex } = insertVariable(getText(fieldName), variable, selection);
    setText(fieldName, text);
    cursorRef.current = { fieldName, selection: { start: cursorIndex, end: cursorIndex } };
  }

  return { trackFocus, trackSelection, insertAtCursor };
}

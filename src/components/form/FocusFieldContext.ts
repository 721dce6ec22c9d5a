import { createContext, useContext } from 'react';

export const FocusFieldContext = createContext<(name: string) => void>(() => undefined);

/** Returns a function that focuses the named field of the enclosing FormScreen or FormSheet. */
export function useFocusField(): (name: string) => void {
  return useContext(FocusFieldContext);
}

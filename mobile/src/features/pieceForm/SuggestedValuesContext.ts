import { createContext } from 'react';

/** Values that Autofill wrote, by field name. A field is marked as suggested while it still holds its value. */
export const SuggestedValuesContext = createContext<Readonly<Record<string, unknown>>>({});

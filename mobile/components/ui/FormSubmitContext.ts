import { createContext } from 'react';

/** The submit handler of the enclosing `FormScreen` or `FormSheet`. */
export const FormSubmitContext = createContext<(() => unknown) | undefined>(undefined);

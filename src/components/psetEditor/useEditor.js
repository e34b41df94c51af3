import {createContext, useContext} from 'react';

/** Holds `{form, rating, isSubmitted}`. It does not change on a keystroke, as FormProvider can. */
export const EditorContext = createContext(null);

export const useEditor = () => useContext(EditorContext);

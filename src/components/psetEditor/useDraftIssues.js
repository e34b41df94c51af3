import {createContext, useContext} from 'react';
import {useWatch} from 'react-hook-form';

import {resolvePsetDraft} from '../../domain/psetDraft.js';
import {validatePset} from '../../domain/psetValidation.js';

/** Holds `{form, rating, isSubmitted}`. It does not change on a keystroke, as FormProvider can. */
export const EditorContext = createContext(null);

export const useEditor = () => useContext(EditorContext);

/**
 * Returns the draft and `getIssue(path)`. The caller re-renders only when one of `watchedPaths`
 * changes, so that a keystroke does not re-render the other steps.
 */
export const useDraftIssues = watchedPaths => {
  const {form, rating} = useEditor();
  useWatch({control: form.control, name: [...watchedPaths, 'strategy', 'units']});
  const draft = form.getValues();
  const issues = validatePset(resolvePsetDraft(draft), rating);
  return {draft, getIssue: path => issues.find(issue => issue.path === path)};
};

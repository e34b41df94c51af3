import {get, useWatch} from 'react-hook-form';

import {useEditor} from './useEditor.js';
import {isBlankField, resolvePsetDraft} from '../../domain/psetDraft.js';
import {validatePset} from '../../domain/psetValidation.js';

/**
 * Returns the draft and `getIssue(path)`. The caller re-renders only when one of `watchedPaths`
 * changes, so that a keystroke does not re-render the other steps.
 */
export const useDraftIssues = watchedPaths => {
  const {form, rating} = useEditor();
  useWatch({control: form.control, name: [...watchedPaths, 'strategy', 'units']});
  const draft = form.getValues();
  const issues = validatePset(resolvePsetDraft(draft), rating);
  const getIssue = path => {
    const issue = issues.find(candidate => candidate.path === path);
    // For a blank number field, the allowed range says more than "not a number".
    return issue?.range && isBlankField(get(draft, path)) ? {...issue, code: 'range'} : issue;
  };
  return {draft, getIssue};
};

import {get, useController} from 'react-hook-form';

import {useFormatters} from '../../hooks/useFormatters.js';
import ChoiceGroup from '../ChoiceGroup.js';
import FieldError from '../FieldError.js';
import {useEditor} from './useEditor.js';

/** The choice at `path` among `options` of the enum `group`. `onChange` replaces the plain update. */
const DraftChoice = ({path, label, group, options, draft, getIssue, onChange}) => {
  const {formatField, formatIssue} = useFormatters();
  const {form} = useEditor();
  const {field} = useController({control: form.control, name: path});
  const issue = getIssue(path);

  return (
    <>
      <ChoiceGroup
        label={label}
        options={options}
        getOptionLabel={value => formatField({kind: group, value})}
        value={get(draft, path)}
        onChange={onChange ?? field.onChange}
      />
      <FieldError message={issue && formatIssue(issue)} />
    </>
  );
};

export default DraftChoice;

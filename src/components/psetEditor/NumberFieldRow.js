import {useState} from 'react';
import {get, useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../assets/theme.js';
import {isBlankField} from '../../domain/psetDraft.js';
import {useFormatters} from '../../hooks/useFormatters.js';
import FieldError from '../FieldError.js';
import QuantityField from '../QuantityField.js';
import WrapRow from '../WrapRow.js';
import {useEditor} from './useEditor.js';

// Fits the longest value, such as 1593.13 in·lb. A clipped one would read as another number.
const MIN_FIELD_WIDTH = 92;

const DraftField = ({path, value, ...fieldProps}) => {
  const {formatFieldPath} = useFormatters();
  const {form} = useEditor();
  const {field} = useController({control: form.control, name: path});
  return (
    <QuantityField
      ref={field.ref}
      accessibleName={formatFieldPath(path)}
      value={value}
      onChangeText={field.onChange}
      {...fieldProps}
    />
  );
};

/**
 * Shows `fields` ({path, label}) of one `quantity` side by side, with their errors beneath. Before
 * the first Save, errors wait until the focus has left the row.
 */
const NumberFieldRow = ({fields, quantity, draft, getIssue}) => {
  const {formatIssue, formatLabelled} = useFormatters();
  const {isSubmitted} = useEditor();
  const [isFocused, setIsFocused] = useState(false);

  const getErrorMessage = path => {
    const issue = getIssue(path);
    const isShown = isSubmitted || (!isFocused && !isBlankField(get(draft, path)));
    return issue && isShown ? formatIssue(issue, draft.units) : null;
  };

  return (
    <View style={styles.row}>
      <WrapRow minItemWidth={MIN_FIELD_WIDTH}>
        {fields.map(({path, label}) => (
          <DraftField
            key={path}
            path={path}
            label={label}
            quantity={quantity}
            torqueUnits={draft.units}
            value={get(draft, path)}
            hasError={getErrorMessage(path) !== null}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
          />
        ))}
      </WrapRow>
      {fields.map(({path, label}) => {
        const message = getErrorMessage(path);
        return <FieldError key={path} message={message && formatLabelled(label, message)} />;
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {gap: SPACING.tiny},
});

export default NumberFieldRow;

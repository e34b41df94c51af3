import {StyleSheet, View} from 'react-native';

import TextField from './TextField.js';
import {useFormatters} from '../hooks/useFormatters.js';

/** A number input with its unit. `value` is an exact number (torque in Nm) or typed text. */
const QuantityField = ({label, accessibleName, quantity, torqueUnits, value, ...fieldProps}) => {
  const {formatMagnitude, getUnitSymbol} = useFormatters();
  const unit = getUnitSymbol(quantity, torqueUnits);
  return (
    <View style={styles.field}>
      <TextField
        label={`${label} (${unit})`}
        aria-label={`${accessibleName} (${unit})`}
        inputMode={quantity === 'speed' ? 'numeric' : 'decimal'}
        selectTextOnFocus
        value={typeof value === 'number' ? formatMagnitude(value, quantity, {torqueUnits}) : value}
        {...fieldProps}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  // Aligns the inputs of a row in which only some labels wrap.
  field: {flexGrow: 1, justifyContent: 'flex-end'},
});

export default QuantityField;

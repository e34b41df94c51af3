import {StyleSheet, View} from 'react-native';

import ValueRow from './ValueRow.js';
import {SPACING} from '../assets/theme.js';
import {diffPsets} from '../domain/diff.js';
import {useFormatters} from '../hooks/useFormatters.js';

/** Lists the fields that differ. When one Pset is null it lists every field of the other. */
const PsetDiff = ({oldPset, newPset}) => {
  const {formatField, formatFieldPath} = useFormatters();

  const formatChange = ({oldField, newField}) => {
    if (oldPset === null) {
      return formatField(newField);
    }
    // Values are compared to 0.001 Nm, so two of them can differ and look equal at 2 decimals.
    const options = {decimalCount: formatField(oldField) === formatField(newField) ? 4 : 2};
    return `${formatField(oldField, options)} → ${formatField(newField, options)}`;
  };

  return (
    <View style={styles.list}>
      {diffPsets(oldPset, newPset).map(change => (
        <ValueRow
          key={change.path}
          label={formatFieldPath(change.path)}
          value={formatChange(change)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: {gap: SPACING.small},
});

export default PsetDiff;

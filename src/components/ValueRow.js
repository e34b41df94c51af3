import {StyleSheet, View} from 'react-native';

import AppText from './AppText.js';
import {SPACING} from '../assets/theme.js';

const ValueRow = ({label, value, tone}) => (
  <View accessible aria-label={`${label}: ${value}`} style={styles.row}>
    <AppText tone="secondary" style={styles.label}>
      {label}
    </AppText>
    <AppText variant="labelLarge" tone={tone} style={styles.value}>
      {value}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.medium},
  label: {flexShrink: 1},
  value: {flexGrow: 1, flexShrink: 1, textAlign: 'right'},
});

export default ValueRow;

import {StyleSheet, View} from 'react-native';

import {SPACING} from '../assets/theme.js';

const BadgeRow = ({children}) => <View style={styles.row}>{children}</View>;

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small, marginTop: SPACING.tiny},
});

export default BadgeRow;

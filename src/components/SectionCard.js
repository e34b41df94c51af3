import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import AppText from './AppText.js';
import {CARD_RADIUS, SPACING} from '../assets/theme.js';

const SectionCard = ({title, trailing, children}) => {
  const {colors} = useTheme();
  return (
    <View style={[styles.card, {backgroundColor: colors.surface}]}>
      {title !== undefined && (
        <View style={styles.titleRow}>
          <AppText variant="titleMedium" role="heading" style={styles.title}>
            {title}
          </AppText>
          {trailing}
        </View>
      )}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  card: {borderRadius: CARD_RADIUS, padding: SPACING.large, gap: SPACING.medium},
  titleRow: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.small},
  title: {flexGrow: 1, maxWidth: '100%'},
});

export default SectionCard;

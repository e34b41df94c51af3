import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import AppIcon from './AppIcon.js';
import AppText from './AppText.js';
import ButtonSurface from './ButtonSurface.js';
import {SPACING} from '../assets/theme.js';

const NavigationTile = ({label, icon, isDestructive = false, onPress}) => {
  const {colors} = useTheme();
  return (
    <ButtonSurface
      label={label}
      onPress={onPress}
      style={[styles.tile, {backgroundColor: colors.surface}]}>
      <View style={styles.content}>
        <AppIcon icon={icon} tone={isDestructive ? 'error' : 'primary'} size={30} />
        <AppText
          variant="labelLarge"
          tone={isDestructive ? 'error' : 'onSurface'}
          style={styles.label}>
          {label}
        </AppText>
      </View>
    </ButtonSurface>
  );
};

const styles = StyleSheet.create({
  tile: {flexGrow: 1},
  content: {
    alignItems: 'center',
    gap: SPACING.tiny,
    paddingHorizontal: SPACING.tiny,
    paddingVertical: SPACING.medium,
  },
  label: {textAlign: 'center'},
});

export default NavigationTile;

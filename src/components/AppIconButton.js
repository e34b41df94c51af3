import {StyleSheet} from 'react-native';
import {IconButton, useTheme} from 'react-native-paper';

import {TOUCH_TARGET_SIZE} from '../assets/theme.js';

const AppIconButton = ({label, tone = 'secondary', ...buttonProps}) => {
  const {colors} = useTheme();
  return (
    <IconButton
      accessibilityLabel={label}
      iconColor={colors[tone]}
      size={26}
      style={styles.button}
      {...buttonProps}
    />
  );
};

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    margin: 0,
  },
});

export default AppIconButton;

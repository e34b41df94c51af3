import {StyleSheet} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

import {CARD_RADIUS, TOUCH_TARGET_SIZE} from '../assets/theme.js';

/** The rounded touch target of a button or a tile. `onPress` gets no event argument. */
const ButtonSurface = ({label, disabled, onPress, style, children}) => (
  <TouchableRipple
    borderless
    role="button"
    aria-label={label}
    disabled={disabled}
    onPress={() => onPress()}
    style={[styles.surface, style]}>
    {children}
  </TouchableRipple>
);

const styles = StyleSheet.create({
  surface: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    borderRadius: CARD_RADIUS,
  },
});

export default ButtonSurface;

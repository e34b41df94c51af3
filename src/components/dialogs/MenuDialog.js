import {StyleSheet, View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

import {SPACING} from '../../assets/theme.js';
import AppIcon from '../AppIcon.js';
import AppText from '../AppText.js';
import DialogFrame from './DialogFrame.js';
import DialogPortal from './DialogPortal.js';

/** Each of `actions` is `{label, icon, tone?, onPress}`, or falsy to leave it out. */
const MenuDialog = ({title, actions, onDismiss}) => (
  <DialogPortal>
    <DialogFrame title={title} onDismiss={onDismiss}>
      <View style={styles.list}>
        {actions.filter(Boolean).map(({label, icon, tone, onPress}) => (
          <TouchableRipple
            key={label}
            role="button"
            aria-label={label}
            onPress={() => {
              onDismiss();
              onPress();
            }}>
            <View style={styles.action}>
              <AppIcon icon={icon} tone={tone} />
              <AppText tone={tone} style={styles.label}>
                {label}
              </AppText>
            </View>
          </TouchableRipple>
        ))}
      </View>
    </DialogFrame>
  </DialogPortal>
);

const styles = StyleSheet.create({
  list: {marginHorizontal: -SPACING.large, marginVertical: -SPACING.small},
  action: {flexDirection: 'row', alignItems: 'center', gap: SPACING.large, padding: SPACING.large},
  label: {flex: 1},
});

export default MenuDialog;

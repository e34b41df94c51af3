import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import AppIcon from './AppIcon.js';
import AppText from './AppText.js';
import ErrorNotice from './ErrorNotice.js';
import {CARD_RADIUS, SPACING} from '../assets/theme.js';

export const showSuccessToast = message => {
  Toast.show({type: 'success', text1: message});
  AccessibilityInfo.announceForAccessibility(message);
};

/** For an error whose screen has been left. It stays until it is dismissed. */
export const showErrorToast = error => Toast.show({type: 'error', autoHide: false, props: {error}});

const SuccessToast = ({message}) => {
  const {colors} = useTheme();
  return (
    <View style={[styles.toast, {backgroundColor: colors.inverseSurface}]}>
      <AppIcon icon="check-circle" tone="inverseOnSurface" />
      <AppText tone="inverseOnSurface" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
};

const TOAST_CONFIG = {
  success: ({text1}) => (text1 ? <SuccessToast message={text1} /> : null),
  error: ({props, hide}) => (
    <View style={styles.errorToast}>
      <ErrorNotice error={props.error} onDismiss={() => hide()} />
    </View>
  ),
};

const ToastHost = () => {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={insets.bottom + SPACING.huge}
      visibilityTime={3000}
    />
  );
};

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    maxWidth: '92%',
    padding: SPACING.large,
    borderRadius: CARD_RADIUS,
  },
  message: {flexShrink: 1},
  errorToast: {width: '92%'},
});

export default ToastHost;

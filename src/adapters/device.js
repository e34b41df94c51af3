import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';
import {AppState, Vibration} from 'react-native';
import {getVersion} from 'react-native-device-info';
import {getLocales} from 'react-native-localize';

// Applies on Android; iOS has a fixed duration.
const VIBRATION_MS = 600;

export const device = {
  getAppVersion: () => getVersion(),
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
  vibrate: () => Vibration.vibrate(VIBRATION_MS),
  setKeepAwake: enabled => (enabled ? activateKeepAwake() : deactivateKeepAwake()),
  addForegroundListener: listener => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        listener();
      }
    });
    return () => subscription.remove();
  },
};

import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has screen readers speak `message` whenever it changes to a non-empty text. */
export const useAnnouncement = message => {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
};

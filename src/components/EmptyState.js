import {StyleSheet, View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';

import AppButton from './AppButton.js';
import AppIcon from './AppIcon.js';
import AppText from './AppText.js';
import {SPACING} from '../assets/theme.js';

/** Fills a screen that has no content yet. `action` holds the props of an AppButton. */
const EmptyState = ({icon, isLoading = false, message, action}) => (
  <View style={styles.container}>
    {isLoading ? (
      <ActivityIndicator size="large" aria-label={message} />
    ) : (
      <AppIcon icon={icon} tone="outline" size={56} />
    )}
    <AppText tone="secondary" style={styles.message}>
      {message}
    </AppText>
    {action && <AppButton {...action} />}
  </View>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.large,
    padding: SPACING.huge,
  },
  message: {maxWidth: 420, textAlign: 'center'},
});

export default EmptyState;

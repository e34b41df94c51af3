import {useContext, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  useWindowDimensions,
} from 'react-native';
import {Modal, useTheme} from 'react-native-paper';

import {DialogHostContext} from './DialogHost.js';
import {CARD_RADIUS, SPACING} from '../../assets/theme.js';
import AppButton from '../AppButton.js';
import AppText from '../AppText.js';
import WrapRow from '../WrapRow.js';

const MIN_HEIGHT_FOR_FIXED_BUTTONS = 500;

/**
 * A dialog with a Cancel button. `action` holds the props of its second AppButton. A virtualized
 * `list` fills the height beneath `children`.
 */
const DialogFrame = ({title, action, list, dismissLabel, onDismiss, children}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {height} = useWindowDimensions();
  // In a short window, the keyboard and fixed buttons would leave no room for an input.
  const areButtonsFixed = height >= MIN_HEIGHT_FOR_FIXED_BUTTONS || list !== undefined;
  const registerDialog = useContext(DialogHostContext);

  useEffect(() => registerDialog(), [registerDialog]);

  const buttons = (
    <WrapRow>
      <AppButton label={dismissLabel ?? t('common.cancel')} tone="secondary" onPress={onDismiss} />
      {action && <AppButton isFilled {...action} />}
    </WrapRow>
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
      <View style={styles.fill}>
        <Modal
          visible
          onDismiss={onDismiss}
          overlayAccessibilityLabel={t('common.close')}
          style={styles.backdrop}
          contentContainerStyle={styles.surface}>
          <View
            role="dialog"
            testID="dialog"
            style={[styles.dialog, list && styles.fill, {backgroundColor: colors.surface}]}>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              persistentScrollbar
              style={styles.scrollArea}
              contentContainerStyle={styles.content}>
              <AppText variant="titleLarge" role="heading">
                {title}
              </AppText>
              {children}
              {!areButtonsFixed && buttons}
            </ScrollView>
            {list}
            {areButtonsFixed && (
              <View style={[styles.buttons, {borderColor: colors.outlineVariant}]}>{buttons}</View>
            )}
          </View>
        </Modal>
      </View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  backdrop: {alignItems: 'center', padding: SPACING.large},
  // On iOS, Paper's Surface is two nested views, and only `height` bounds both.
  surface: {height: '100%', width: '100%', alignItems: 'center', shadowColor: 'transparent'},
  dialog: {flexShrink: 1, width: '100%', maxWidth: 520, borderRadius: CARD_RADIUS},
  scrollArea: {flexGrow: 0},
  content: {padding: SPACING.large, gap: SPACING.large},
  buttons: {paddingHorizontal: SPACING.large, paddingVertical: SPACING.medium, borderTopWidth: 1},
});

export default DialogFrame;

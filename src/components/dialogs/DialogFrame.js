import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {Modal, useTheme} from 'react-native-paper';

import {CARD_RADIUS, SPACING} from '../../assets/theme.js';
import AppButton from '../AppButton.js';
import AppText from '../AppText.js';
import WrapRow from '../WrapRow.js';

/** A dialog with a Cancel button. `action` holds the props of its second AppButton. */
const DialogFrame = ({title, action, dismissLabel, onDismiss, children}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();

  return (
    <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
      <View style={styles.fill}>
        <Modal
          visible
          onDismiss={onDismiss}
          overlayAccessibilityLabel={t('common.close')}
          style={styles.backdrop}
          contentContainerStyle={[styles.dialog, {backgroundColor: colors.surface}]}>
          <ScrollView
            role="dialog"
            aria-label={title}
            testID="dialog"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            <AppText variant="titleLarge" role="heading">
              {title}
            </AppText>
            {children}
            <WrapRow>
              <AppButton
                label={dismissLabel ?? t('common.cancel')}
                tone="secondary"
                onPress={onDismiss}
              />
              {action && <AppButton isFilled {...action} />}
            </WrapRow>
          </ScrollView>
        </Modal>
      </View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  backdrop: {alignItems: 'center', padding: SPACING.large},
  dialog: {width: '100%', maxWidth: 520, maxHeight: '100%', borderRadius: CARD_RADIUS},
  content: {padding: SPACING.large, gap: SPACING.large},
});

export default DialogFrame;

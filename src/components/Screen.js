import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {ProgressBar, useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import ErrorNotice from './ErrorNotice.js';
import ScreenHeader from './ScreenHeader.js';
import {SPACING} from '../assets/theme.js';

/** The frame of every screen. `notice` and the state of `operation` stay under the header. */
const Screen = ({title, subtitle, headerActions, notice, operation, children}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();

  return (
    // Android is edge-to-edge and does not resize the window, so both platforms need padding.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, {backgroundColor: colors.background}]}>
      <ScreenHeader title={title} subtitle={subtitle} actions={headerActions} />
      <View style={[styles.fill, {paddingLeft: insets.left, paddingRight: insets.right}]}>
        {(notice || operation?.error) && (
          <ScrollView
            style={styles.notices}
            contentContainerStyle={styles.noticeContent}
            keyboardShouldPersistTaps="handled">
            {operation?.error && (
              <ErrorNotice error={operation.error} onDismiss={operation.clearError} />
            )}
            {notice}
          </ScrollView>
        )}
        <View style={styles.fill}>{children}</View>
        {operation?.isPending && (
          <View style={styles.progress}>
            <ProgressBar indeterminate aria-label={t('common.working')} />
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  notices: {flexGrow: 0, maxHeight: '45%'},
  noticeContent: {padding: SPACING.medium, paddingBottom: SPACING.tiny, gap: SPACING.small},
  progress: {position: 'absolute', top: 0, left: 0, right: 0, height: 4},
});

export default Screen;

import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import AppButton from './AppButton.js';
import AppIcon from './AppIcon.js';
import AppIconButton from './AppIconButton.js';
import AppText from './AppText.js';
import {TONE_ICONS} from './StatusBadge.js';
import WrapRow from './WrapRow.js';
import {CARD_RADIUS, SPACING} from '../assets/theme.js';

/** A banner. Each of `actions` holds the props of an AppButton. */
const Notice = ({
  tone = 'warning',
  icon = TONE_ICONS[tone],
  title,
  message,
  actions = [],
  onDismiss,
}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <View
      style={[
        styles.notice,
        {backgroundColor: colors[`${tone}Container`], borderColor: colors[tone]},
      ]}>
      <View style={styles.row}>
        <AppIcon icon={icon} tone={tone} />
        <View accessible role="alert" style={styles.text}>
          {title && (
            <AppText variant="titleMedium" tone={tone}>
              {title}
            </AppText>
          )}
          {message && <AppText>{message}</AppText>}
        </View>
        {onDismiss && (
          <View style={styles.dismissButton}>
            <AppIconButton icon="close" label={t('common.close')} onPress={onDismiss} />
          </View>
        )}
      </View>
      {actions.length > 0 && (
        <WrapRow>
          {actions.map(action => (
            <AppButton key={action.label} tone={tone} {...action} />
          ))}
        </WrapRow>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {borderRadius: CARD_RADIUS, borderWidth: 1, padding: SPACING.medium, gap: SPACING.medium},
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.small},
  text: {flex: 1, gap: 2},
  dismissButton: {margin: -SPACING.medium, marginLeft: 0},
});

export default Notice;

import {useNavigation, useNavigationState, useRoute} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import AppIconButton from './AppIconButton.js';
import AppText from './AppText.js';
import ButtonSurface from './ButtonSurface.js';
import {SPACING} from '../assets/theme.js';

// The header does not scroll, so its text must leave room for the content.
const MAX_FONT_SCALE = 1.3;
// The theme's grey for disabled icons is illegible on the header colour.
const HEADER_ICON_THEME = {colors: {onSurfaceDisabled: 'rgba(255, 255, 255, 0.45)'}};

const TextAction = ({label, disabled, onPress}) => {
  const {colors} = useTheme();
  return (
    <ButtonSurface
      label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.textAction,
        {backgroundColor: colors.headerAction},
        disabled && styles.disabled,
      ]}>
      <AppText variant="labelLarge" tone="onHeader" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </AppText>
    </ButtonSurface>
  );
};

const IconAction = ({onPress, ...action}) => (
  <AppIconButton tone="onHeader" theme={HEADER_ICON_THEME} onPress={() => onPress()} {...action} />
);

/** Each of `actions` is `{label, icon?, disabled?, onPress}`; without `icon` it shows its label. */
const ScreenHeader = ({title, subtitle, actions = []}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const route = useRoute();
  const isFirstRoute = useNavigationState(state => state.routes[0].key === route.key);
  const insetStyle = {
    paddingTop: insets.top + SPACING.tiny,
    paddingLeft: insets.left + (isFirstRoute ? SPACING.large : SPACING.tiny),
    paddingRight: insets.right + SPACING.small,
  };

  return (
    <View style={[styles.header, insetStyle, {backgroundColor: colors.header}]}>
      {!isFirstRoute && (
        <IconAction
          icon="arrow-left"
          label={t('common.back')}
          onPress={() => navigation.isFocused() && navigation.goBack()}
        />
      )}
      <View style={styles.titles}>
        <AppText
          variant="titleLarge"
          tone="onHeader"
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText tone="onHeader" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {subtitle}
          </AppText>
        )}
      </View>
      {actions.map(action =>
        action.icon ? (
          <IconAction key={action.label} {...action} />
        ) : (
          <TextAction key={action.label} {...action} />
        ),
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    paddingBottom: SPACING.tiny,
  },
  titles: {flex: 1, minHeight: 56, justifyContent: 'center'},
  textAction: {paddingHorizontal: SPACING.large},
  disabled: {opacity: 0.5},
});

export default ScreenHeader;

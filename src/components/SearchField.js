import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import AppIcon from './AppIcon.js';
import AppIconButton from './AppIconButton.js';
import {CARD_RADIUS, SPACING, TOUCH_TARGET_SIZE} from '../assets/theme.js';

/** Paper's Searchbar would expose its icon to screen readers as a button that does nothing. */
const SearchField = ({label, query, onChange}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();

  return (
    <View style={[styles.field, {backgroundColor: colors.surface, borderColor: colors.outline}]}>
      <AppIcon icon="magnify" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondary}
        autoCorrect={false}
        returnKeyType="search"
        value={query}
        onChangeText={onChange}
        style={[styles.input, {color: colors.onSurface}]}
      />
      {query !== '' && (
        <AppIconButton icon="close" label={t('common.clearSearch')} onPress={() => onChange('')} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingLeft: SPACING.medium,
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
  },
  input: {flex: 1, minWidth: 0, minHeight: TOUCH_TARGET_SIZE, fontSize: 16},
});

export default SearchField;

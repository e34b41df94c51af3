import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Searchbar, useTheme} from 'react-native-paper';

import AppIconButton from './AppIconButton.js';
import {CARD_RADIUS} from '../assets/theme.js';

const SearchField = ({label, query, onChange}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const renderClearButton = () =>
    query !== '' && (
      <AppIconButton icon="close" label={t('common.clearSearch')} onPress={() => onChange('')} />
    );

  return (
    <Searchbar
      placeholder={label}
      aria-label={label}
      searchAccessibilityLabel={t('common.search')}
      autoCorrect={false}
      value={query}
      onChangeText={onChange}
      right={renderClearButton}
      style={[styles.field, {backgroundColor: colors.surface, borderColor: colors.outline}]}
    />
  );
};

const styles = StyleSheet.create({
  field: {borderRadius: CARD_RADIUS, borderWidth: 1},
});

export default SearchField;

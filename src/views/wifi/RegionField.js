import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

import {SPACING} from '../../assets/theme.js';
import AppButton from '../../components/AppButton.js';
import AppText from '../../components/AppText.js';
import DialogFrame from '../../components/dialogs/DialogFrame.js';
import DialogPortal from '../../components/dialogs/DialogPortal.js';
import FieldError from '../../components/FieldError.js';
import SearchField from '../../components/SearchField.js';
import {filterByQuery} from '../../domain/text.js';
import {listCountries} from '../../i18n/countries.js';

const RegionPicker = ({countries, onChoose, onDismiss}) => {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');

  const list = (
    <FlatList
      data={filterByQuery(countries, query, country => country.label)}
      keyExtractor={country => country.code}
      keyboardShouldPersistTaps="handled"
      ListEmptyComponent={
        <AppText tone="secondary" style={styles.row}>
          {t('common.noMatches')}
        </AppText>
      }
      renderItem={({item}) => (
        <TouchableRipple role="button" onPress={() => onChoose(item.code)} style={styles.row}>
          <AppText>{item.label}</AppText>
        </TouchableRipple>
      )}
      style={styles.list}
    />
  );

  return (
    <DialogFrame title={t('wifi.fields.region')} list={list} onDismiss={onDismiss}>
      <SearchField label={t('wifi.searchCountry')} query={query} onChange={setQuery} />
    </DialogFrame>
  );
};

const RegionField = ({value, errorMessage, onChange}) => {
  const {t, i18n} = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const countries = useMemo(() => listCountries(i18n.language), [i18n.language]);

  const chooseRegion = code => {
    setIsPicking(false);
    onChange(code);
  };

  return (
    <>
      <AppText tone="secondary">{t('wifi.fields.region')}</AppText>
      <AppButton
        icon="earth"
        tone="secondary"
        label={countries.find(({code}) => code === value)?.label ?? t('wifi.chooseRegion')}
        onPress={() => setIsPicking(true)}
      />
      <FieldError message={errorMessage} />
      {isPicking && (
        <DialogPortal>
          <RegionPicker
            countries={countries}
            onChoose={chooseRegion}
            onDismiss={() => setIsPicking(false)}
          />
        </DialogPortal>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  list: {flex: 1},
  row: {padding: SPACING.large},
});

export default RegionField;

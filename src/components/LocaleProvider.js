import {useMemo} from 'react';
import {I18nextProvider} from 'react-i18next';
import {useSelector} from 'react-redux';

import {resolveLocale} from '../domain/appSettings.js';
import {FormattersContext} from '../hooks/useFormatters.js';
import {createI18n} from '../i18n/createI18n.js';
import {createFormatters} from '../i18n/formatters.js';
import {selectAppSettings} from '../redux/slices/appSettingsSlice.js';
import {selectLanguageTags} from '../redux/slices/deviceSlice.js';

const LocaleProvider = ({children}) => {
  const {language: chosenLanguage, units} = useSelector(selectAppSettings);
  const {language, locale, csvLocale} = resolveLocale(
    chosenLanguage,
    useSelector(selectLanguageTags),
  );
  const i18n = useMemo(() => createI18n(language), [language]);
  const formatters = useMemo(
    () => createFormatters({t: i18n.t, locale, csvLocale, units}),
    [i18n, locale, csvLocale, units],
  );

  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </I18nextProvider>
  );
};

export default LocaleProvider;

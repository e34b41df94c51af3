import countries from 'i18n-iso-countries';
import de from 'i18n-iso-countries/langs/de.json';
import en from 'i18n-iso-countries/langs/en.json';
import es from 'i18n-iso-countries/langs/es.json';
import fr from 'i18n-iso-countries/langs/fr.json';
import it from 'i18n-iso-countries/langs/it.json';
import ja from 'i18n-iso-countries/langs/ja.json';
import pt from 'i18n-iso-countries/langs/pt.json';
import zh from 'i18n-iso-countries/langs/zh.json';

[de, en, es, fr, it, ja, pt, zh].forEach(countries.registerLocale);

/** Returns `{code, label}` for each ISO 3166 country, sorted by its name in `language`. */
export const listCountries = language => {
  const collator = new Intl.Collator(language);
  return Object.entries(countries.getNames(language))
    .map(([code, name]) => ({code, label: `${name} (${code})`}))
    .sort((first, second) => collator.compare(first.label, second.label));
};

import {createTextFormatters} from './textFormatters.js';
import {createValueFormatters, getDecimalMark} from './valueFormatters.js';

export const createFormatters = ({t, locale, csvLocale = locale, units}) => {
  const valueFormatters = createValueFormatters({t, locale, units});
  return {
    t,
    csvDecimalMark: getDecimalMark(csvLocale),
    ...valueFormatters,
    ...createTextFormatters(t, valueFormatters),
  };
};

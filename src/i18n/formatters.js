import {createTextFormatters} from './textFormatters.js';
import {createValueFormatters} from './valueFormatters.js';

export const createFormatters = ({t, locale, units}) => {
  const valueFormatters = createValueFormatters({t, locale, units});
  return {t, ...valueFormatters, ...createTextFormatters(t, valueFormatters)};
};

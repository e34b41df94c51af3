import {createContext, useContext} from 'react';

export const FormattersContext = createContext(null);

/** Returns `t` and the formatters for the user's language, locale and torque unit. */
export const useFormatters = () => useContext(FormattersContext);

import {configure} from '@testing-library/react-native';
import {format} from 'node:util';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Virtual milliseconds: waitFor advances the fake timers.
configure({asyncUtilTimeout: 20_000});

// Hermes lacks these.
for (const name of ['PluralRules', 'RelativeTimeFormat', 'DisplayNames', 'ListFormat']) {
  delete Intl[name];
}

// The stack navigator and the draggable list use InteractionManager.
const LIBRARY_WARNING_PATTERN = /InteractionManager has been deprecated/;
const consoleMessages = [];

for (const method of ['warn', 'error']) {
  console[method] = (...args) => consoleMessages.push(format(...args));
}

afterEach(() => {
  const messages = consoleMessages
    .splice(0)
    .filter(message => !LIBRARY_WARNING_PATTERN.test(message));
  if (messages.length > 0) {
    throw new Error(`test logged ${messages.length} console messages; the first:\n${messages[0]}`);
  }
});

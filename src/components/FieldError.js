import AppText from './AppText.js';

const FieldError = ({message}) =>
  message ? (
    <AppText tone="error" role="alert" aria-live="polite">
      {message}
    </AppText>
  ) : null;

export default FieldError;

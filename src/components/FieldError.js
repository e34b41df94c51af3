import AppText from './AppText.js';
import {useAnnouncement} from '../hooks/useAnnouncement.js';

const FieldError = ({message}) => {
  useAnnouncement(message);
  return message ? (
    <AppText tone="error" role="alert">
      {message}
    </AppText>
  ) : null;
};

export default FieldError;

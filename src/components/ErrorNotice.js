import Notice from './Notice.js';
import {useAnnouncement} from '../hooks/useAnnouncement.js';
import {useFormatters} from '../hooks/useFormatters.js';

/** Shows and announces an `error` from serializeError. */
const ErrorNotice = ({error, onRetry, onDismiss}) => {
  const {t, formatError} = useFormatters();
  const message = formatError(error);
  useAnnouncement(message);

  return (
    <Notice
      tone="error"
      title={error.code.startsWith('IMPORT_') ? t('common.fileNotRecognised') : undefined}
      message={message}
      actions={onRetry && [{label: t('common.tryAgain'), onPress: onRetry}]}
      onDismiss={onDismiss}
    />
  );
};

export default ErrorNotice;

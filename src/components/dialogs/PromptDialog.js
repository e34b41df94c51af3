import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import TextField from '../TextField.js';
import DialogFrame from './DialogFrame.js';
import DialogPortal from './DialogPortal.js';

const PromptForm = ({
  title,
  label,
  initialText = '',
  inputMode,
  getErrorMessage,
  onSubmit,
  onDismiss,
}) => {
  const {t} = useTranslation();
  const [text, setText] = useState(initialText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const errorMessage = getErrorMessage(text.trim());

  const submitText = () => {
    setIsSubmitted(true);
    if (!errorMessage) {
      onDismiss();
      onSubmit(text.trim());
    }
  };

  return (
    <DialogFrame
      title={title}
      action={{label: t('common.save'), onPress: submitText}}
      onDismiss={onDismiss}>
      <TextField
        autoFocus
        label={label}
        inputMode={inputMode}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
        errorMessage={isSubmitted ? errorMessage : null}
      />
    </DialogFrame>
  );
};

/** Asks for one line of text. `getErrorMessage(text)` returns null for a valid one. */
const PromptDialog = props => (
  <DialogPortal>
    <PromptForm {...props} />
  </DialogPortal>
);

export default PromptDialog;

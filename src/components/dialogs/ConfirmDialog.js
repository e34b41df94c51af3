import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {matchesConfirmation} from '../../domain/text.js';
import AppText from '../AppText.js';
import TextField from '../TextField.js';
import DialogFrame from './DialogFrame.js';
import DialogPortal from './DialogPortal.js';

const ConfirmForm = ({
  message,
  requiredText,
  confirmLabel,
  tone = 'error',
  onConfirm,
  children,
  ...frameProps
}) => {
  const {t} = useTranslation();
  const [typedText, setTypedText] = useState('');
  const isTextRequired = requiredText !== undefined;
  const action = {
    label: confirmLabel,
    tone,
    disabled: isTextRequired && !matchesConfirmation(typedText, requiredText),
    onPress: () => {
      frameProps.onDismiss();
      onConfirm();
    },
  };

  return (
    <DialogFrame action={action} {...frameProps}>
      <AppText>{message}</AppText>
      {children}
      {isTextRequired && (
        <TextField
          label={t('common.typeToConfirm', {text: requiredText})}
          autoCapitalize="characters"
          autoComplete="off"
          value={typedText}
          onChangeText={setTypedText}
        />
      )}
    </DialogFrame>
  );
};

/** Asks before an action; with `requiredText` the user must type it. Confirming also dismisses. */
const ConfirmDialog = props => (
  <DialogPortal>
    <ConfirmForm {...props} />
  </DialogPortal>
);

export default ConfirmDialog;

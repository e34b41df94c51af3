import {useTranslation} from 'react-i18next';

import PromptDialog from '../../components/dialogs/PromptDialog.js';
import {MAX_CONFIGURATION_NAME_LENGTH} from '../../domain/libraryItem.js';
import {MAX_PSET_NAME_LENGTH} from '../../domain/pset.js';
import {isValidName} from '../../domain/text.js';

const NameDialog = ({itemType, ...dialogProps}) => {
  const {t} = useTranslation();
  const maxLength = itemType === 'pset' ? MAX_PSET_NAME_LENGTH : MAX_CONFIGURATION_NAME_LENGTH;
  return (
    <PromptDialog
      label={t('fields.name')}
      getErrorMessage={name =>
        isValidName(name, maxLength) ? null : t('common.nameLength', {maxLength})
      }
      {...dialogProps}
    />
  );
};

export default NameDialog;

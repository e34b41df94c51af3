import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import PromptDialog from '../components/dialogs/PromptDialog.js';
import {isValidName} from '../domain/text.js';
import {selectToolRecord} from '../redux/slices/toolRecordsSlice.js';
import {changeToolRecord} from '../redux/thunks/toolRecordThunks.js';

const MAX_LABEL_LENGTH = 30;

/** Returns the header action that edits the station label of `serial`, and its dialog to render. */
export const useStationLabelAction = (serial, operation) => {
  const {t} = useTranslation();
  const stationLabel = useSelector(state => selectToolRecord(state, serial)?.stationLabel);
  const [isEditing, setIsEditing] = useState(false);

  return {
    labelAction: {
      label: t('knownTools.editLabel'),
      icon: 'tag-edit-outline',
      disabled: stationLabel === undefined,
      onPress: () => setIsEditing(true),
    },
    labelDialog: isEditing && (
      <PromptDialog
        title={serial}
        label={t('common.optional', {label: t('knownTools.stationLabel')})}
        initialText={stationLabel}
        getErrorMessage={text =>
          text === '' || isValidName(text, MAX_LABEL_LENGTH)
            ? null
            : t('common.nameLength', {maxLength: MAX_LABEL_LENGTH})
        }
        onSubmit={text => operation.runThunk(changeToolRecord(serial, {stationLabel: text}))}
        onDismiss={() => setIsEditing(false)}
      />
    ),
  };
};

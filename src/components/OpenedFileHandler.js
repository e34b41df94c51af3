import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Portal} from 'react-native-paper';
import {useDispatch} from 'react-redux';

import {convertToScreenError} from '../hooks/screenError.js';
import DialogFrame from './dialogs/DialogFrame.js';
import ErrorNotice from './ErrorNotice.js';
import {showSuccessToast} from './ToastHost.js';
import {addOpenedFileListener, importOpenedFile} from '../redux/thunks/importThunks.js';

/** Imports each file that another app, such as a mail client, opens in this one. */
const OpenedFileHandler = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [error, setError] = useState(null);

  useEffect(() => {
    const importFile = async source => {
      try {
        const {isFirmware, item} = await dispatch(importOpenedFile(source));
        if (isFirmware) {
          showSuccessToast(t('firmware.loaded'));
        } else {
          showSuccessToast(t('library.imported', {name: item.name}));
          navigation.navigate('Library');
        }
      } catch (importError) {
        setError(convertToScreenError(importError));
      }
    };
    return dispatch(addOpenedFileListener(importFile));
  }, [dispatch, navigation, t]);

  return (
    error && (
      <Portal>
        <DialogFrame
          title={t('library.import')}
          dismissLabel={t('common.close')}
          onDismiss={() => setError(null)}>
          <ErrorNotice error={error} />
        </DialogFrame>
      </Portal>
    )
  );
};

export default OpenedFileHandler;

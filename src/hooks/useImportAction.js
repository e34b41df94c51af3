import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {showSuccessToast} from '../components/ToastHost.js';
import {pickLibraryFile} from '../redux/thunks/importThunks.js';

/** Returns the header action that imports a picked file into the library. */
export const useImportAction = operation => {
  const {t} = useTranslation();
  const dispatch = useDispatch();

  const importFile = async () => {
    const item = await dispatch(pickLibraryFile());
    if (item) {
      showSuccessToast(t('library.imported', {name: item.name}));
    }
  };

  return {label: t('library.import'), onPress: () => operation.runOperation(importFile)};
};

import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import NameDialog from './NameDialog.js';
import AppButton from '../../components/AppButton.js';
import WrapRow from '../../components/WrapRow.js';
import {createVirtualContent} from '../../domain/libraryItem.js';
import {selectDefaultModel} from '../../redux/slices/librarySlice.js';
import {addLibraryItem} from '../../redux/thunks/libraryThunks.js';

const CreateItemButtons = ({operation}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const toolModel = useSelector(selectDefaultModel);
  const [isNaming, setIsNaming] = useState(false);

  const createConfiguration = name =>
    operation.runOperation(async () => {
      const {id} = await dispatch(addLibraryItem(createVirtualContent({name, toolModel})));
      navigation.navigate('Configuration', {itemId: id});
    });

  return (
    <>
      <WrapRow>
        <AppButton
          icon="plus"
          label={t('library.newPset')}
          onPress={() => navigation.navigate('LibraryPset', {itemId: null})}
        />
        <AppButton
          icon="plus"
          label={t('library.newConfiguration')}
          onPress={() => setIsNaming(true)}
        />
      </WrapRow>
      {isNaming && (
        <NameDialog
          title={t('library.newConfiguration')}
          itemType="virtual"
          onSubmit={createConfiguration}
          onDismiss={() => setIsNaming(false)}
        />
      )}
    </>
  );
};

export default CreateItemButtons;

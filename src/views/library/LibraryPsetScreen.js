import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import LibraryItemLoader from './LibraryItemLoader.js';
import ModelChoice from '../../components/ModelChoice.js';
import PsetEditor from '../../components/psetEditor/PsetEditor.js';
import Screen from '../../components/Screen.js';
import {showSuccessToast} from '../../components/ToastHost.js';
import {createPsetContent, getModelRating} from '../../domain/libraryItem.js';
import {selectDefaultModel, selectToolModels} from '../../redux/slices/librarySlice.js';
import {addLibraryItem, updateLibraryItem} from '../../redux/thunks/libraryThunks.js';

const VirtualPsetEditor = ({item}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const initialModel = useSelector(state => item?.toolModel ?? selectDefaultModel(state));
  const [toolModel, setToolModel] = useState(initialModel);
  const rating = getModelRating(useSelector(selectToolModels), toolModel);

  const saveToLibrary = async pset => {
    const content = createPsetContent(pset, {toolModel, origin: 'virtual'});
    await dispatch(item ? updateLibraryItem(item.id, () => content) : addLibraryItem(content));
    showSuccessToast(t('library.saved', {name: pset.name}));
  };

  return (
    <PsetEditor
      pset={item?.pset ?? null}
      rating={rating}
      hasOtherChanges={toolModel !== initialModel}
      onSave={saveToLibrary}
      renderScreen={screenProps => (
        <Screen
          title={item?.name ?? t('library.newPset')}
          subtitle={t('screens.Library')}
          {...screenProps}
        />
      )}>
      <ModelChoice value={toolModel} onChange={setToolModel} />
    </PsetEditor>
  );
};

/** Edits the library Pset `itemId`, or a new one when it is null. */
const LibraryPsetScreen = ({route}) => {
  const {itemId} = route.params;
  return itemId ? (
    <LibraryItemLoader itemId={itemId} renderItem={item => <VirtualPsetEditor item={item} />} />
  ) : (
    <VirtualPsetEditor item={null} />
  );
};

export default LibraryPsetScreen;

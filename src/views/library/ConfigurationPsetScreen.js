import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import LibraryItemLoader from './LibraryItemLoader.js';
import PsetEditor from '../../components/psetEditor/PsetEditor.js';
import Screen from '../../components/Screen.js';
import {getModelRating} from '../../domain/libraryItem.js';
import {selectToolModels} from '../../redux/slices/librarySlice.js';
import {setConfigurationSlot} from '../../redux/thunks/libraryThunks.js';

const ConfigurationPsetScreen = ({route}) => {
  const {itemId, slot} = route.params;
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const toolModels = useSelector(selectToolModels);

  return (
    <LibraryItemLoader
      itemId={itemId}
      renderItem={item => (
        <PsetEditor
          pset={item.psets[slot - 1]}
          rating={getModelRating(toolModels, item.toolModel)}
          destination={{slot}}
          onSave={pset => dispatch(setConfigurationSlot(itemId, slot, pset))}
          renderScreen={screenProps => (
            <Screen title={t('psets.slot', {slot})} subtitle={item.name} {...screenProps} />
          )}
        />
      )}
    />
  );
};

export default ConfigurationPsetScreen;

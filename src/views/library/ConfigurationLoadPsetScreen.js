import {useDispatch, useSelector} from 'react-redux';

import LibraryItemLoader from './LibraryItemLoader.js';
import PsetPicker from '../../components/PsetPicker.js';
import Screen from '../../components/Screen.js';
import {getModelRating} from '../../domain/libraryItem.js';
import {selectToolModels} from '../../redux/slices/librarySlice.js';
import {setConfigurationSlot} from '../../redux/thunks/libraryThunks.js';

const ConfigurationLoadPsetScreen = ({route}) => {
  const {itemId, slot} = route.params;
  const dispatch = useDispatch();
  const toolModels = useSelector(selectToolModels);

  return (
    <LibraryItemLoader
      itemId={itemId}
      renderItem={({name, toolModel, psets}) => (
        <PsetPicker
          destination={{
            slot,
            pset: psets[slot - 1],
            model: toolModel,
            rating: getModelRating(toolModels, toolModel),
          }}
          onLoad={pset => dispatch(setConfigurationSlot(itemId, slot, pset))}
          renderScreen={screenProps => <Screen subtitle={name} {...screenProps} />}
        />
      )}
    />
  );
};

export default ConfigurationLoadPsetScreen;

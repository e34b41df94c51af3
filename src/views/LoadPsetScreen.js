import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import PsetPicker from '../components/PsetPicker.js';
import {showSuccessToast} from '../components/ToastHost.js';
import ToolScreen from '../components/ToolScreen.js';
import {selectToolState} from '../redux/slices/connectionSlice.js';
import {savePset} from '../redux/thunks/psetThunks.js';

const LoadPsetScreen = ({route}) => {
  const {slot} = route.params;
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {info, psets} = useSelector(selectToolState);

  const loadOntoTool = async pset => {
    await dispatch(savePset(slot, pset));
    showSuccessToast(t('psets.saved', {slot}));
  };

  return (
    <PsetPicker
      destination={{
        slot,
        pset: psets[slot - 1],
        model: info.model,
        rating: info,
        isActive: info.activeSlot === slot,
      }}
      onLoad={loadOntoTool}
      renderScreen={screenProps => <ToolScreen {...screenProps} />}
    />
  );
};

export default LoadPsetScreen;

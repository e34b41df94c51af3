import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import PsetEditor from '../components/psetEditor/PsetEditor.js';
import {showSuccessToast} from '../components/ToastHost.js';
import ToolScreen from '../components/ToolScreen.js';
import {
  selectToolInfo,
  selectToolPsets,
  selectToolRating,
} from '../redux/slices/connectionSlice.js';
import {savePset} from '../redux/thunks/psetThunks.js';

const PsetEditorScreen = ({route}) => {
  const {slot} = route.params;
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const pset = useSelector(selectToolPsets)[slot - 1];
  const rating = useSelector(selectToolRating);
  const isActive = useSelector(state => selectToolInfo(state)?.activeSlot === slot);

  const saveToTool = async newPset => {
    await dispatch(savePset(slot, newPset));
    showSuccessToast(t('psets.saved', {slot}));
  };

  return (
    <PsetEditor
      pset={pset}
      rating={rating}
      destination={{slot, isActive}}
      onSave={saveToTool}
      renderScreen={screenProps => <ToolScreen title={t('psets.slot', {slot})} {...screenProps} />}
    />
  );
};

export default PsetEditorScreen;

import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import SlotList from '../components/SlotList.js';
import ToolScreen from '../components/ToolScreen.js';
import {useOperation} from '../hooks/useOperation.js';
import {useSlotActions} from '../hooks/useSlotActions.js';
import {selectToolState} from '../redux/slices/connectionSlice.js';
import {activatePset, clearPset} from '../redux/thunks/psetThunks.js';

const PsetListScreen = ({navigation}) => {
  const {t} = useTranslation();
  const operation = useOperation();
  const {runThunk} = operation;
  const {info, psets} = useSelector(selectToolState);

  const editSlot = slot => navigation.navigate('PsetEditor', {slot});

  const {dialogs, openMenu, addAction} = useSlotActions({
    psets,
    activeSlot: info.activeSlot,
    source: {toolModel: info.model, origin: 'tool'},
    operation,
    onEdit: editSlot,
    onActivate: slot => runThunk(activatePset(slot), t('psets.activated', {slot})),
    onLoad: slot => navigation.navigate('LoadPset', {slot}),
    onClear: slot => runThunk(clearPset(slot), t('psets.cleared', {slot})),
  });

  return (
    <ToolScreen title={t('screens.PsetList')} headerActions={[addAction]} operation={operation}>
      <SlotList
        psets={psets}
        rating={info}
        activeSlot={info.activeSlot}
        onOpen={editSlot}
        onOpenMenu={openMenu}
      />
      {dialogs}
    </ToolScreen>
  );
};

export default PsetListScreen;

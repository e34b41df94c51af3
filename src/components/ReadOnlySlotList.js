import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import InfoDialog from './dialogs/InfoDialog.js';
import PsetDiff from './PsetDiff.js';
import SlotList from './SlotList.js';

/** A SlotList whose rows open into the Pset's values. */
const ReadOnlySlotList = listProps => {
  const {t} = useTranslation();
  const [slot, setSlot] = useState(null);
  return (
    <>
      <SlotList onOpen={setSlot} {...listProps} />
      {slot && (
        <InfoDialog title={t('psets.slot', {slot})} onDismiss={() => setSlot(null)}>
          <PsetDiff oldPset={null} newPset={listProps.psets[slot - 1]} />
        </InfoDialog>
      )}
    </>
  );
};

export default ReadOnlySlotList;

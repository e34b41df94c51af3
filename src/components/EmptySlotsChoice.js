import {useTranslation} from 'react-i18next';

import ChoiceGroup from './ChoiceGroup.js';

/** Chooses whether the slots that a virtual configuration leaves empty are cleared on the tool. */
const EmptySlotsChoice = ({clearsEmptySlots, onChange}) => {
  const {t} = useTranslation();
  return (
    <ChoiceGroup
      label={t('restore.emptySlots')}
      options={[false, true]}
      getOptionLabel={clears => (clears ? t('restore.clearSlots') : t('restore.keepSlots'))}
      value={clearsEmptySlots}
      onChange={onChange}
    />
  );
};

export default EmptySlotsChoice;

import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import CompatibilityNotices from './CompatibilityNotices.js';
import {validatePset} from '../domain/psetValidation.js';
import {useImportAction} from '../hooks/useImportAction.js';
import {useOperation} from '../hooks/useOperation.js';
import ConfirmDialog from './dialogs/ConfirmDialog.js';
import InfoDialog from './dialogs/InfoDialog.js';
import OverwriteDialog from './dialogs/OverwriteDialog.js';
import LibraryList from './LibraryList.js';
import PsetDiff from './PsetDiff.js';
import {readLibraryItem} from '../redux/thunks/libraryThunks.js';

const LoadDialog = ({item: {pset, toolModel}, destination, ...dialogProps}) => {
  const {t} = useTranslation();
  const {slot, isActive} = destination;
  const issues = validatePset(pset, destination.rating);
  const notices = (
    <CompatibilityNotices
      sourceModel={toolModel}
      destinationModel={destination.model}
      issues={issues}
    />
  );

  if (issues.length > 0) {
    return (
      <InfoDialog title={pset.name} onDismiss={dialogProps.onDismiss}>
        {notices}
      </InfoDialog>
    );
  }
  if (destination.pset) {
    return (
      <OverwriteDialog
        slot={slot}
        isActive={isActive}
        oldPset={destination.pset}
        newPset={pset}
        {...dialogProps}>
        {notices}
      </OverwriteDialog>
    );
  }
  return (
    <ConfirmDialog
      title={t('psets.loadTitle', {slot})}
      message={t('psets.loadMessage')}
      confirmLabel={t('psets.load')}
      tone="primary"
      {...dialogProps}>
      {notices}
      <PsetDiff oldPset={null} newPset={pset} />
    </ConfirmDialog>
  );
};

/**
 * Chooses a library Pset for `destination` ({slot, pset, model, rating, isActive}), awaits
 * `onLoad(pset)` and goes back. `renderScreen(screenProps)` supplies the frame.
 */
const PsetPicker = ({destination, onLoad, renderScreen}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const operation = useOperation();
  const importAction = useImportAction(operation);
  const [item, setItem] = useState(null);

  const chooseItem = id =>
    operation.runOperation(async () => setItem(await dispatch(readLibraryItem(id))));

  const loadItem = () =>
    operation.runOperation(async () => {
      await onLoad(item.pset);
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    });

  return renderScreen({
    title: t('psets.loadTitle', {slot: destination.slot}),
    headerActions: [importAction],
    operation,
    children: (
      <>
        <LibraryList
          types={['pset']}
          emptyMessage={t('library.noPsets')}
          getRowProps={({id}) => ({onPress: () => chooseItem(id)})}
        />
        {item && (
          <LoadDialog
            item={item}
            destination={destination}
            onConfirm={loadItem}
            onDismiss={() => setItem(null)}
          />
        )}
      </>
    ),
  });
};

export default PsetPicker;

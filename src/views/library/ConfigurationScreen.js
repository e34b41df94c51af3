import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';

import ConfigurationOptions from './ConfigurationOptions.js';
import LibraryItemLoader from './LibraryItemLoader.js';
import ToolSettingRows from './ToolSettingRows.js';
import {useWriteAction} from './useWriteAction.js';
import AppButton from '../../components/AppButton.js';
import Notice from '../../components/Notice.js';
import ReadOnlySlotList from '../../components/ReadOnlySlotList.js';
import Screen from '../../components/Screen.js';
import SectionCard from '../../components/SectionCard.js';
import SlotList from '../../components/SlotList.js';
import ValueRow from '../../components/ValueRow.js';
import {findItemIssues, getModelRating} from '../../domain/libraryItem.js';
import {useFormatters} from '../../hooks/useFormatters.js';
import {useOperation} from '../../hooks/useOperation.js';
import {useSlotActions} from '../../hooks/useSlotActions.js';
import {selectToolModels} from '../../redux/slices/librarySlice.js';
import {setConfigurationSlot, shareLibraryItem} from '../../redux/thunks/libraryThunks.js';

const WriteButton = ({itemId}) => {
  const writeAction = useWriteAction(itemId);
  return writeAction && <AppButton {...writeAction} />;
};

const VirtualConfiguration = ({item, toolModels, operation, shareAction}) => {
  const {t} = useFormatters();
  const navigation = useNavigation();
  const {id: itemId, name, toolModel, psets} = item;
  const invalidSlots = findItemIssues(item, toolModels).map(issue => issue.slot);
  const editSlot = slot => navigation.navigate('ConfigurationPset', {itemId, slot});

  const {dialogs, openMenu, addAction} = useSlotActions({
    psets,
    source: {toolModel, origin: 'virtual'},
    operation,
    onEdit: editSlot,
    onLoad: slot => navigation.navigate('ConfigurationLoadPset', {itemId, slot}),
    onClear: slot => operation.runThunk(setConfigurationSlot(itemId, slot, null)),
  });

  return (
    <Screen
      title={name}
      subtitle={t('library.types.virtual')}
      headerActions={[shareAction, addAction]}
      operation={operation}>
      <SlotList
        psets={psets}
        rating={getModelRating(toolModels, toolModel)}
        onOpen={editSlot}
        onOpenMenu={openMenu}
        header={
          <>
            <ConfigurationOptions item={item} operation={operation} />
            <WriteButton itemId={itemId} />
            {invalidSlots.length > 0 && (
              <Notice
                message={t('configuration.invalidSlots', {
                  model: toolModel,
                  slots: invalidSlots.join(', '),
                })}
              />
            )}
          </>
        }
      />
      {dialogs}
    </Screen>
  );
};

/** A backup is a record of what a tool held, so it is read-only. */
const Backup = ({item, toolModels, operation, shareAction}) => {
  const {t, formatDateTime} = useFormatters();
  return (
    <Screen
      title={item.name}
      subtitle={formatDateTime(item.createdAt)}
      headerActions={[shareAction]}
      operation={operation}>
      <ReadOnlySlotList
        psets={item.psets}
        rating={getModelRating(toolModels, item.toolModel)}
        header={
          <SectionCard title={t('library.types.backup')}>
            <ValueRow label={t('toolInfo.model')} value={item.toolModel} />
            <ToolSettingRows toolSettings={item.toolSettings} />
            <WriteButton itemId={item.id} />
          </SectionCard>
        }
      />
    </Screen>
  );
};

const ConfigurationScreen = ({route}) => {
  const {itemId} = route.params;
  const {t} = useFormatters();
  const operation = useOperation();
  const toolModels = useSelector(selectToolModels);
  const shareAction = {
    label: t('common.share'),
    icon: 'share-variant',
    onPress: () => operation.runThunk(shareLibraryItem(itemId)),
  };
  const viewProps = {toolModels, operation, shareAction};

  return (
    <LibraryItemLoader
      itemId={itemId}
      renderItem={item =>
        item.type === 'virtual' ? (
          <VirtualConfiguration item={item} {...viewProps} />
        ) : (
          <Backup item={item} {...viewProps} />
        )
      }
    />
  );
};

export default ConfigurationScreen;

import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import AppButton from '../../components/AppButton.js';
import AppText from '../../components/AppText.js';
import EmptySlotsChoice from '../../components/EmptySlotsChoice.js';
import NearbyToolList from '../../components/NearbyToolList.js';
import Screen from '../../components/Screen.js';
import SectionCard from '../../components/SectionCard.js';
import {useOperation} from '../../hooks/useOperation.js';
import {useToolScan} from '../../hooks/useToolScan.js';
import {selectItemSummary} from '../../redux/slices/librarySlice.js';
import {compareRolloutTools, createRollout} from '../../redux/thunks/rolloutThunks.js';

const mergeBySerial = (...toolLists) =>
  [...new Map(toolLists.flat().map(tool => [tool.serial, tool])).values()].sort((first, second) =>
    first.serial < second.serial ? -1 : 1,
  );

const RolloutSelectionScreen = ({route, navigation}) => {
  const {itemId} = route.params;
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const operation = useOperation();
  const summary = useSelector(state => selectItemSummary(state, itemId));
  const scan = useToolScan();
  const [selectedTools, setSelectedTools] = useState([]);
  const [clearsEmptySlots, setClearsEmptySlots] = useState(false);
  // A selected tool stays listed when it leaves the range, so that the result accounts for it.
  const tools = mergeBySerial(
    selectedTools,
    scan.tools.filter(tool => tool.serial !== null),
  );
  const areAllSelected = selectedTools.length === tools.length;

  const getRowProps = tool => {
    const otherTools = selectedTools.filter(({serial}) => serial !== tool.serial);
    const isChecked = selectedTools.some(({serial}) => serial === tool.serial);
    return {
      isChecked,
      onPress: () => setSelectedTools(isChecked ? otherTools : mergeBySerial(otherTools, [tool])),
    };
  };

  const compareTools = () =>
    operation.runOperation(async () => {
      await dispatch(createRollout({itemId, tools: selectedTools, clearsEmptySlots}));
      navigation.replace('Rollout');
      await dispatch(compareRolloutTools());
    });

  return (
    <Screen
      title={t('screens.Rollout')}
      subtitle={summary?.name}
      headerActions={[
        {label: t('rollout.compare'), disabled: selectedTools.length === 0, onPress: compareTools},
      ]}
      operation={operation}>
      <NearbyToolList
        status={scan.status}
        tools={tools}
        getRowProps={getRowProps}
        header={
          <SectionCard>
            <AppText>{t('rollout.selectHint')}</AppText>
            {summary?.type === 'virtual' && (
              <EmptySlotsChoice
                clearsEmptySlots={clearsEmptySlots}
                onChange={setClearsEmptySlots}
              />
            )}
            {tools.length > 0 && (
              <AppButton
                icon="check-all"
                label={areAllSelected ? t('rollout.selectNone') : t('rollout.selectAll')}
                onPress={() => setSelectedTools(areAllSelected ? [] : tools)}
              />
            )}
          </SectionCard>
        }
      />
    </Screen>
  );
};

export default RolloutSelectionScreen;

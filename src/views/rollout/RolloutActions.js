import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import AppButton from '../../components/AppButton.js';
import AppText from '../../components/AppText.js';
import ConfirmDialog from '../../components/dialogs/ConfirmDialog.js';
import PlanNotices from '../../components/PlanNotices.js';
import ValueRow from '../../components/ValueRow.js';
import WrapRow from '../../components/WrapRow.js';
import {canCompareAgain, filterByStatus} from '../../domain/rollout.js';
import {compareRolloutTools, programRolloutTools} from '../../redux/thunks/rolloutThunks.js';

const CONFIRMATION_TEXT = 'PROGRAM';

const ConfirmedEntry = ({entry: {serial, plan}}) => {
  const {t} = useTranslation();
  return (
    <>
      <ValueRow label={serial} value={t('changes.slotCount', {count: plan.slotChanges.length})} />
      <PlanNotices plan={plan} />
    </>
  );
};

const RolloutActions = ({rollout: {target, entries, isOutdated}, operation}) => {
  const {t} = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const differingEntries = filterByStatus(entries, 'differs');
  const failedEntries = filterByStatus(entries, 'failed');
  const programLabel = t('rollout.programCount', {count: differingEntries.length});

  return (
    <>
      <AppText variant="titleLarge">
        {t('rollout.summary', {
          matchCount: entries.filter(entry => entry.verifiedAt).length,
          toolCount: entries.length,
        })}
      </AppText>
      {!isOutdated && (
        <WrapRow>
          {differingEntries.length > 0 && (
            <AppButton isFilled label={programLabel} onPress={() => setIsConfirming(true)} />
          )}
          {failedEntries.length > 0 && (
            <AppButton
              isFilled
              label={t('rollout.retry')}
              onPress={() => operation.runThunk(programRolloutTools(failedEntries))}
            />
          )}
          {entries.some(canCompareAgain) && (
            <AppButton
              label={t('rollout.compareAgain')}
              onPress={() => operation.runThunk(compareRolloutTools())}
            />
          )}
        </WrapRow>
      )}
      {isConfirming && (
        <ConfirmDialog
          title={programLabel}
          message={t('rollout.confirmMessage', {name: target.sourceName})}
          requiredText={CONFIRMATION_TEXT}
          confirmLabel={t('rollout.program')}
          onConfirm={() => operation.runThunk(programRolloutTools(differingEntries))}
          onDismiss={() => setIsConfirming(false)}>
          {differingEntries.map(entry => (
            <ConfirmedEntry key={entry.serial} entry={entry} />
          ))}
        </ConfirmDialog>
      )}
    </>
  );
};

export default RolloutActions;

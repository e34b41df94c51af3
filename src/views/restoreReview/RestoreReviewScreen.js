import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {useRestorePlan} from './useRestorePlan.js';
import AppButton from '../../components/AppButton.js';
import AppText from '../../components/AppText.js';
import ChangeList from '../../components/ChangeList.js';
import ConfirmDialog from '../../components/dialogs/ConfirmDialog.js';
import EmptySlotsChoice from '../../components/EmptySlotsChoice.js';
import LockNotice from '../../components/LockNotice.js';
import Notice from '../../components/Notice.js';
import PlanNotices from '../../components/PlanNotices.js';
import QueryStatus from '../../components/QueryStatus.js';
import ScrollContent from '../../components/ScrollContent.js';
import SectionCard from '../../components/SectionCard.js';
import ToolScreen from '../../components/ToolScreen.js';
import {hasChanges} from '../../domain/diff.js';
import {useFormatters} from '../../hooks/useFormatters.js';
import {useOperation} from '../../hooks/useOperation.js';
import {selectCanWrite, selectRestoreProgress} from '../../redux/slices/connectionSlice.js';
import {restoreTool} from '../../redux/thunks/restoreThunks.js';

const PlanReview = ({plan, isVirtual, clearsEmptySlots, setClearsEmptySlots, onWrite}) => {
  const {t} = useFormatters();
  const canWrite = useSelector(selectCanWrite);
  const {target, issues, slotChanges} = plan;
  const {serial, activeSlot} = plan.toolState.info;
  const isWritable =
    issues.length === 0 && !plan.isBlockedByLock && (hasChanges(plan) || plan.isRecovery);

  return (
    <>
      <PlanNotices plan={plan} />
      {plan.staysLocked && <Notice icon="lock-alert" message={t('restore.staysLocked')} />}
      <SectionCard title={target.sourceName ?? undefined}>
        {isVirtual && (
          <EmptySlotsChoice clearsEmptySlots={clearsEmptySlots} onChange={setClearsEmptySlots} />
        )}
        <AppText variant="titleLarge">
          {hasChanges(plan)
            ? t('changes.slotCount', {count: slotChanges.length})
            : t('changes.none')}
        </AppText>
        <ChangeList changes={plan} activeSlot={activeSlot} />
      </SectionCard>
      <AppText tone="secondary">{t('restore.keeps')}</AppText>
      <AppButton
        isFilled
        tone="error"
        label={t('restore.writeTo', {serial})}
        disabled={!isWritable || !canWrite}
        onPress={onWrite}
      />
    </>
  );
};

const RestoreReview = ({params}) => {
  const {t} = useFormatters();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const operation = useOperation();
  const {query, ...planProps} = useRestorePlan(params);
  const isRestoring = useSelector(selectRestoreProgress) !== null;
  // Held apart from the live plan, so that the user confirms exactly what they reviewed.
  const [reviewedPlan, setReviewedPlan] = useState(null);
  const [isDone, setIsDone] = useState(false);
  const serial = reviewedPlan?.toolState.info.serial;

  const writePlan = () =>
    operation.runOperation(async () => {
      await dispatch(restoreTool(reviewedPlan));
      setIsDone(true);
    });

  return (
    <ToolScreen
      title={params.recovery ? t(`lock.recoveries.${params.recovery}`) : t('restore.review')}
      operation={operation}>
      <ScrollContent>
        {(isRestoring || isDone || !params.recovery) && <LockNotice operation={operation} />}
        <QueryStatus query={query} />
        {isDone && (
          <Notice
            tone="success"
            title={t('restore.done')}
            message={t('restore.testReminder')}
            actions={[{label: t('common.done'), isFilled: true, onPress: navigation.goBack}]}
          />
        )}
        {planProps.plan && !isRestoring && !isDone && (
          <PlanReview {...planProps} onWrite={() => setReviewedPlan(planProps.plan)} />
        )}
      </ScrollContent>
      {reviewedPlan && (
        <ConfirmDialog
          title={t('restore.writeTo', {serial})}
          message={t('restore.confirmMessage')}
          requiredText={serial}
          confirmLabel={t('restore.write')}
          onConfirm={writePlan}
          onDismiss={() => setReviewedPlan(null)}
        />
      )}
    </ToolScreen>
  );
};

/** Reviews and writes a library item (`itemId`), an undo (`historyEntryId`) or a `recovery`. */
const RestoreReviewScreen = ({route: {params}}) => (
  <RestoreReview key={params.recovery} params={params} />
);

export default RestoreReviewScreen;

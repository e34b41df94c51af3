import {useCallback, useState} from 'react';
import {useFieldArray, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

import {SPACING} from '../../assets/theme.js';
import {MAX_STEP_COUNT} from '../../domain/pset.js';
import {
  changeDraftUnits,
  createStepDraft,
  getStepsForStrategy,
  hasFixedSteps,
  hasStepValues,
} from '../../domain/psetDraft.js';
import {useLayout} from '../../hooks/useLayout.js';
import AppButton from '../AppButton.js';
import AppText from '../AppText.js';
import ConfirmDialog from '../dialogs/ConfirmDialog.js';
import WrapRow from '../WrapRow.js';
import GeneralCard from './GeneralCard.js';
import PrevailingCard from './PrevailingCard.js';
import StepCard from './StepCard.js';
import StepOrderRow from './StepOrderRow.js';
import {useEditor} from './useEditor.js';

// Without a threshold the list's pan gesture takes every touch, and the form cannot scroll.
const DRAG_ACTIVATION_DISTANCE = 20;

const PsetFields = ({children}) => {
  const {t} = useTranslation();
  const {contentStyle} = useLayout();
  const {form} = useEditor();
  const {
    fields: steps,
    append,
    move,
    remove,
    update,
  } = useFieldArray({control: form.control, name: 'steps'});
  const strategy = useWatch({control: form.control, name: 'strategy'});
  const [pendingRemoval, setPendingRemoval] = useState(null);
  // Part of each row's key, because the list resets its drag offsets only when a key changes.
  const [dropCount, setDropCount] = useState(0);
  const stepCount = steps.length;
  const isReorderable = !hasFixedSteps(strategy) && stepCount > 1;

  const replaceDraft = draft => form.reset(draft, {keepDefaultValues: true});

  const confirmRemoval = useCallback((removedSteps, applyChange) => {
    if (removedSteps.some(hasStepValues)) {
      setPendingRemoval({count: removedSteps.length, applyChange});
    } else {
      applyChange();
    }
  }, []);

  const changeStrategy = newStrategy => {
    const draft = form.getValues();
    const keptSteps = getStepsForStrategy(draft.steps, newStrategy);
    confirmRemoval(
      draft.steps.filter(step => !keptSteps.includes(step)),
      () => replaceDraft({...draft, strategy: newStrategy, steps: keptSteps}),
    );
  };

  const removeStep = useCallback(
    index => confirmRemoval([form.getValues(`steps.${index}`)], () => remove(index)),
    [confirmRemoval, form, remove],
  );

  const changeStepType = useCallback(
    (index, type) =>
      update(index, createStepDraft(type, form.getValues(`steps.${index}.direction`))),
    [form, update],
  );

  const finishDrag = ({from, to}) => (from === to ? setDropCount(dropCount + 1) : move(from, to));

  const header = (
    <View style={styles.section}>
      <GeneralCard
        onChangeStrategy={changeStrategy}
        onChangeUnits={units => replaceDraft(changeDraftUnits(form.getValues(), units))}>
        {children}
      </GeneralCard>
      {isReorderable && (
        <AppText variant="titleMedium" role="heading">
          {t('editor.stepOrder')}
        </AppText>
      )}
    </View>
  );

  const footer = (
    <View style={[styles.section, styles.footer]}>
      <WrapRow minItemWidth={340} gap={SPACING.medium}>
        {steps.map(({id}, index) => (
          <StepCard
            key={id}
            index={index}
            stepCount={stepCount}
            onChangeType={changeStepType}
            onRemove={removeStep}
          />
        ))}
      </WrapRow>
      {!hasFixedSteps(strategy) && (
        <AppButton
          icon="plus"
          label={stepCount < MAX_STEP_COUNT ? t('editor.addStep') : t('editor.maximumSteps')}
          disabled={stepCount >= MAX_STEP_COUNT}
          onPress={() => append(createStepDraft('torque'), {shouldFocus: false})}
        />
      )}
      {strategy === 'prevailing' && <PrevailingCard stepCount={stepCount} />}
    </View>
  );

  return (
    <>
      <DraggableFlatList
        data={isReorderable ? steps.map(({id}, index) => ({key: `${id}:${dropCount}`, index})) : []}
        keyExtractor={row => row.key}
        renderItem={({item, drag, isActive}) => (
          <StepOrderRow
            index={item.index}
            stepCount={stepCount}
            isDragging={isActive}
            onDragStart={drag}
            onMove={move}
          />
        )}
        onDragEnd={finishDrag}
        activationDistance={DRAG_ACTIVATION_DISTANCE}
        keyboardShouldPersistTaps="handled"
        containerStyle={styles.fill}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
      />
      {pendingRemoval && (
        <ConfirmDialog
          title={t('editor.removeTitle', {count: pendingRemoval.count})}
          message={t('editor.removeMessage')}
          confirmLabel={t('common.remove')}
          onConfirm={pendingRemoval.applyChange}
          onDismiss={() => setPendingRemoval(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  section: {gap: SPACING.medium, paddingBottom: SPACING.tiny},
  footer: {paddingTop: SPACING.small},
});

export default PsetFields;

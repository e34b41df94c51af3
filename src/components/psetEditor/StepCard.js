import {memo, useState} from 'react';

import {DIRECTIONS, STEP_TYPES, getMonitoredQuantity} from '../../domain/pset.js';
import {hasFixedSteps, hasMonitorWindow} from '../../domain/psetDraft.js';
import {useFormatters} from '../../hooks/useFormatters.js';
import {joinDetails} from '../../i18n/valueFormatters.js';
import AppButton from '../AppButton.js';
import AppIconButton from '../AppIconButton.js';
import AppText from '../AppText.js';
import SectionCard from '../SectionCard.js';
import DraftChoice from './DraftChoice.js';
import NumberFieldRow from './NumberFieldRow.js';
import {useDraftIssues} from './useDraftIssues.js';

const MonitorWindowFields = ({path, step, validation}) => {
  const {t} = useFormatters();
  const [isExpanded, setIsExpanded] = useState(() => hasMonitorWindow(step));
  const quantity = getMonitoredQuantity(step.type);

  if (step.type === 'torque' && !isExpanded) {
    return (
      <AppButton
        icon="plus"
        tone="secondary"
        label={t('editor.addAngleWindow')}
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return (
    <>
      <AppText variant="labelLarge">{t(`editor.monitorWindows.${quantity}`)}</AppText>
      <NumberFieldRow
        quantity={quantity}
        fields={['min', 'max'].map(key => ({
          path: `${path}.monitorWindow.${key}`,
          label: t(`fields.${key}`),
        }))}
        {...validation}
      />
      {quantity === 'torque' && !hasMonitorWindow(step) && (
        <AppText tone="warning">{t('editor.noTorqueWindow')}</AppText>
      )}
    </>
  );
};

const StepCard = ({index, stepCount, onChangeType, onRemove}) => {
  const {t, formatOption} = useFormatters();
  const path = `steps.${index}`;
  const validation = useDraftIssues([path]);
  const {strategy, steps} = validation.draft;
  const step = steps[index];
  // The form's values lose a removed step one render before the list does.
  if (!step) {
    return null;
  }
  const isFixed = hasFixedSteps(strategy);
  const stepLabel = t('editor.step', {number: index + 1});
  const isSnugStep = strategy === 'torqueAngle' && index === 0;
  const getFields = keys => keys.map(key => ({path: `${path}.${key}`, label: t(`fields.${key}`)}));

  return (
    <SectionCard
      title={joinDetails(
        stepLabel,
        isSnugStep ? t('editor.snugTorque') : formatOption('stepType', step.type),
      )}
      trailing={
        !isFixed &&
        stepCount > 1 && (
          <AppIconButton
            icon="trash-can-outline"
            tone="error"
            label={t('editor.removeStep', {number: index + 1})}
            onPress={() => onRemove(index)}
          />
        )
      }>
      {!isFixed && (
        <DraftChoice
          path={`${path}.type`}
          label={t('fields.type')}
          group="stepType"
          options={STEP_TYPES}
          onChange={type => onChangeType(index, type)}
          {...validation}
        />
      )}
      <NumberFieldRow
        quantity={step.type}
        fields={getFields(['min', 'target', 'max'])}
        {...validation}
      />
      <NumberFieldRow quantity="speed" fields={getFields(['speedRpm'])} {...validation} />
      <DraftChoice
        path={`${path}.direction`}
        label={t('fields.direction')}
        group="direction"
        options={DIRECTIONS}
        {...validation}
      />
      <MonitorWindowFields path={path} step={step} validation={validation} />
    </SectionCard>
  );
};

export default memo(StepCard);

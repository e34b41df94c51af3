import {useController} from 'react-hook-form';

import {STRATEGIES} from '../../domain/pset.js';
import {TORQUE_UNITS} from '../../domain/units.js';
import {useFormatters} from '../../hooks/useFormatters.js';
import AppText from '../AppText.js';
import SectionCard from '../SectionCard.js';
import TextField from '../TextField.js';
import DraftChoice from './DraftChoice.js';
import {useDraftIssues} from './useDraftIssues.js';
import {useEditor} from './useEditor.js';

const GeneralCard = ({onChangeStrategy, onChangeUnits, children}) => {
  const {t, formatIssue, formatLabelled, formatRating} = useFormatters();
  const {form, rating, isSubmitted} = useEditor();
  const validation = useDraftIssues(['name']);
  const {field: nameField} = useController({control: form.control, name: 'name'});
  const nameIssue = (isSubmitted || nameField.value !== '') && validation.getIssue('name');

  return (
    <SectionCard>
      <TextField
        ref={nameField.ref}
        label={t('fields.name')}
        value={nameField.value}
        onChangeText={nameField.onChange}
        errorMessage={nameIssue ? formatIssue(nameIssue) : null}
      />
      {children}
      <DraftChoice
        path="strategy"
        label={t('fields.strategy')}
        group="strategy"
        options={STRATEGIES}
        onChange={onChangeStrategy}
        {...validation}
      />
      <DraftChoice
        path="units"
        label={t('fields.units')}
        group="units"
        options={TORQUE_UNITS}
        onChange={onChangeUnits}
        {...validation}
      />
      <AppText tone="secondary">
        {formatLabelled(t('toolInfo.rating'), formatRating(rating, validation.draft.units))}
      </AppText>
    </SectionCard>
  );
};

export default GeneralCard;

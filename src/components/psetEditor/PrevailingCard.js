import {useFormatters} from '../../hooks/useFormatters.js';
import AppText from '../AppText.js';
import SectionCard from '../SectionCard.js';
import NumberFieldRow from './NumberFieldRow.js';
import {useDraftIssues} from './useDraftIssues.js';

const PrevailingCard = ({stepCount}) => {
  const {t} = useFormatters();
  const validation = useDraftIssues(['prevailing', `steps.${stepCount - 1}.min`]);
  const getFields = keys =>
    keys.map(key => ({path: `prevailing.${key}`, label: t(`editor.prevailingFields.${key}`)}));

  return (
    <SectionCard title={t('editor.prevailingWindow')}>
      <AppText tone="secondary">{t('editor.prevailingHint')}</AppText>
      <NumberFieldRow
        quantity="angle"
        fields={getFields(['angleStart', 'angleEnd'])}
        {...validation}
      />
      <NumberFieldRow
        quantity="torque"
        fields={getFields(['torqueMin', 'torqueMax'])}
        {...validation}
      />
    </SectionCard>
  );
};

export default PrevailingCard;

import AppText from './AppText.js';
import BadgeRow from './BadgeRow.js';
import ItemList from './ItemList.js';
import ListRow from './ListRow.js';
import RowAvatar from './RowAvatar.js';
import StatusBadge from './StatusBadge.js';
import {SLOTS, SLOT_COUNT, countPsets} from '../domain/pset.js';
import {validatePset} from '../domain/psetValidation.js';
import {useFormatters} from '../hooks/useFormatters.js';

const SlotRow = ({slot, pset, rating, isActive, onOpen, onOpenMenu}) => {
  const {t, formatPsetSummary, formatLocatedIssue} = useFormatters();
  const [issue] = pset ? validatePset(pset, rating) : [];

  return (
    <ListRow
      leading={<RowAvatar text={slot} tone={pset ? 'primary' : 'secondary'} isFilled={isActive} />}
      title={pset ? pset.name : <AppText tone="secondary">{t('psets.empty')}</AppText>}
      details={[pset && formatPsetSummary(pset)]}
      action={
        onOpenMenu && {
          icon: 'dots-vertical',
          label: t('common.actionsFor', {name: t('psets.slot', {slot})}),
          onPress: () => onOpenMenu(slot),
        }
      }
      onPress={pset || onOpenMenu ? () => onOpen(slot) : undefined}>
      {(isActive || issue) && (
        <BadgeRow>
          {isActive && <StatusBadge tone="success" icon="play-circle" label={t('psets.active')} />}
          {issue && <StatusBadge tone="warning" label={t('psets.invalid')} />}
        </BadgeRow>
      )}
      {issue && <AppText tone="warning">{formatLocatedIssue(issue)}</AppText>}
    </ListRow>
  );
};

/** Lists the 32 slots of a tool or a configuration. It is read-only without `onOpenMenu`. */
const SlotList = ({psets, activeSlot, header, ...rowProps}) => {
  const {t} = useFormatters();
  const psetCount = countPsets(psets);

  return (
    <ItemList
      isGrid
      items={SLOTS}
      getKey={slot => slot}
      renderItem={slot => (
        <SlotRow slot={slot} pset={psets[slot - 1]} isActive={slot === activeSlot} {...rowProps} />
      )}
      header={
        <>
          {header}
          <AppText tone="secondary">
            {psetCount === SLOT_COUNT ? t('psets.maximum') : t('psets.usage', {psetCount})}
          </AppText>
        </>
      }
    />
  );
};

export default SlotList;

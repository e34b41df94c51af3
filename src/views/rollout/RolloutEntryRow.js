import {useState} from 'react';
import {useSelector} from 'react-redux';

import AppIcon from '../../components/AppIcon.js';
import BadgeRow from '../../components/BadgeRow.js';
import ChangeList from '../../components/ChangeList.js';
import InfoDialog from '../../components/dialogs/InfoDialog.js';
import ListRow from '../../components/ListRow.js';
import PlanNotices from '../../components/PlanNotices.js';
import StatusBadge from '../../components/StatusBadge.js';
import {useFormatters} from '../../hooks/useFormatters.js';
import {joinDetails} from '../../i18n/valueFormatters.js';
import {selectStationLabel} from '../../redux/slices/toolRecordsSlice.js';

const STATUS_BADGES = {
  waiting: {tone: 'secondary', icon: 'clock-outline'},
  matches: {tone: 'success'},
  differs: {tone: 'warning', icon: 'not-equal-variant'},
  incompatible: {tone: 'error'},
  locked: {tone: 'error', icon: 'lock'},
  unreachable: {tone: 'error', icon: 'bluetooth-off'},
  programmed: {tone: 'success'},
  changed: {tone: 'warning'},
  failed: {tone: 'error'},
};
const STATUSES_WITH_DIFF = ['differs', 'incompatible', 'programmed', 'failed'];

const describeEntry = (
  {status, plan, error},
  {t, formatError, formatLabelled, formatLocatedIssue},
) => {
  switch (status) {
    case 'unreachable':
    case 'failed':
      return formatError(error);
    case 'incompatible':
      return formatLabelled(plan.toolState.info.model, formatLocatedIssue(plan.issues[0]));
    case 'differs':
    case 'programmed':
      return t('changes.slotCount', {count: plan.slotChanges.length});
    case 'locked':
      return t('errors.TOOL_LOCKED');
    case 'changed':
      return t('errors.TOOL_CHANGED');
    default:
      return null;
  }
};

const RolloutEntryRow = ({entry}) => {
  const formatters = useFormatters();
  const {t} = formatters;
  const {serial, status, plan} = entry;
  const title = joinDetails(
    serial,
    useSelector(state => selectStationLabel(state, serial)),
  );
  const [isDiffShown, setIsDiffShown] = useState(false);
  const hasDiff = STATUSES_WITH_DIFF.includes(status);

  return (
    <>
      <ListRow
        title={title}
        details={[describeEntry(entry, formatters)]}
        trailing={hasDiff && <AppIcon icon="chevron-right" />}
        onPress={hasDiff ? () => setIsDiffShown(true) : undefined}>
        <BadgeRow>
          <StatusBadge label={t(`rollout.statuses.${status}`)} {...STATUS_BADGES[status]} />
        </BadgeRow>
      </ListRow>
      {isDiffShown && hasDiff && (
        <InfoDialog title={title} onDismiss={() => setIsDiffShown(false)}>
          <PlanNotices plan={plan} />
          <ChangeList changes={plan} activeSlot={plan.toolState.info.activeSlot} />
        </InfoDialog>
      )}
    </>
  );
};

export default RolloutEntryRow;

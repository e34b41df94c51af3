import BadgeRow from '../../components/BadgeRow.js';
import ListRow from '../../components/ListRow.js';
import StatusBadge from '../../components/StatusBadge.js';
import {useFormatters} from '../../hooks/useFormatters.js';
import {createCalibrationTable} from '../../i18n/csvTables.js';
import {shareTable} from '../../redux/thunks/exportThunks.js';

const STATE_TONES = {draft: 'secondary', applied: 'success', failed: 'error'};

const CalibrationRunRow = ({run, operation}) => {
  const formatters = useFormatters();
  const {t, formatDateTime, formatFactor} = formatters;
  const {date, state, oldFactor, newFactor, failureReason} = run;

  return (
    <ListRow
      title={formatDateTime(date)}
      details={[
        state === 'applied' && `${formatFactor(oldFactor)} → ${formatFactor(newFactor)}`,
        failureReason && t(`calibration.failureReasons.${failureReason}`),
      ]}
      action={{
        icon: 'share-variant',
        label: t('common.share'),
        onPress: () =>
          operation.runThunk(shareTable(createCalibrationTable(formatters, run.toolSerial), [run])),
      }}>
      <BadgeRow>
        <StatusBadge tone={STATE_TONES[state]} label={t(`calibration.states.${state}`)} />
      </BadgeRow>
    </ListRow>
  );
};

export default CalibrationRunRow;

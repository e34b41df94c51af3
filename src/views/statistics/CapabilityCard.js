import AppText from '../../components/AppText.js';
import Notice from '../../components/Notice.js';
import SectionCard from '../../components/SectionCard.js';
import StatusBadge from '../../components/StatusBadge.js';
import ValueRow from '../../components/ValueRow.js';
import {
  MIN_CAPABILITY_INDEX,
  MIN_SAMPLE_COUNT,
  getCapabilityVerdict,
} from '../../domain/capability.js';
import {useFormatters} from '../../hooks/useFormatters.js';
import {MISSING_VALUE} from '../../i18n/valueFormatters.js';

const INDEX_SYMBOLS = {cp: 'Cp', cpk: 'Cpk', pp: 'Pp', ppk: 'Ppk'};
const VERDICT_TONES = {
  capable: 'success',
  notCapable: 'error',
  tooFew: 'secondary',
  noSpread: 'secondary',
};

const CapabilityCard = ({analysis: {quantity, capability}, isOkOnly}) => {
  const {t, formatCount, formatFixed, formatOption, formatQuantity} = useFormatters();
  const verdict = getCapabilityVerdict(capability);
  const hasIndices = verdict === 'capable' || verdict === 'notCapable';
  const formatMoment = value =>
    value === null ? MISSING_VALUE : formatQuantity(value, quantity, {decimalCount: 3});

  return (
    <SectionCard
      title={formatOption('stepType', quantity)}
      trailing={isOkOnly && <StatusBadge tone="warning" label={t('statistics.nokExcluded')} />}>
      <Notice
        tone={VERDICT_TONES[verdict]}
        title={t(`statistics.verdicts.${verdict}.title`)}
        message={t(`statistics.verdicts.${verdict}.message`, {
          limit: formatFixed(MIN_CAPABILITY_INDEX, 2),
          minCount: MIN_SAMPLE_COUNT,
        })}
      />
      <ValueRow label={t('statistics.sampleCount')} value={formatCount(capability.sampleCount)} />
      <ValueRow label={t('statistics.mean')} value={formatMoment(capability.mean)} />
      <ValueRow
        label={t('statistics.standardDeviation')}
        value={formatMoment(capability.standardDeviation)}
      />
      {hasIndices &&
        Object.entries(INDEX_SYMBOLS).map(([key, symbol]) => (
          <ValueRow key={key} label={symbol} value={formatFixed(capability[key], 3)} />
        ))}
      <AppText tone="secondary">{t('statistics.source')}</AppText>
    </SectionCard>
  );
};

export default CapabilityCard;

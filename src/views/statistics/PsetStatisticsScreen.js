import {useCallback, useMemo, useState} from 'react';
import {useSelector} from 'react-redux';

import CapabilityCard from './CapabilityCard.js';
import HistogramCard from './HistogramCard.js';
import ChoiceGroup from '../../components/ChoiceGroup.js';
import Columns from '../../components/Columns.js';
import EmptyState from '../../components/EmptyState.js';
import LogQueryStatus from '../../components/LogQueryStatus.js';
import ScrollContent from '../../components/ScrollContent.js';
import SectionCard from '../../components/SectionCard.js';
import ToolScreen from '../../components/ToolScreen.js';
import TrendChart from '../../components/TrendChart.js';
import ValueRow from '../../components/ValueRow.js';
import {getFinalStep} from '../../domain/pset.js';
import {analyzeResults} from '../../domain/psetAnalysis.js';
import {useFormatters} from '../../hooks/useFormatters.js';
import {useToolData} from '../../hooks/useToolData.js';
import {joinDetails} from '../../i18n/valueFormatters.js';
import {selectToolPsets} from '../../redux/slices/connectionSlice.js';
import {readPsetResults} from '../../redux/thunks/logThunks.js';

const SAMPLE_SIZES = [50, 500, Infinity];

const IndividualsCard = ({analysis: {quantity, capability, chartPoints, outlierCount}}) => {
  const {t, formatCount, formatQuantity} = useFormatters();
  const {lowerControlLimit, upperControlLimit} = capability;
  return (
    <SectionCard title={t('statistics.individuals')}>
      <TrendChart
        description={t('statistics.individuals')}
        height={200}
        quantity={quantity}
        points={chartPoints}
        limits={[lowerControlLimit, upperControlLimit]}
      />
      <ValueRow
        label={t('statistics.upperControlLimit')}
        value={formatQuantity(upperControlLimit, quantity)}
      />
      <ValueRow
        label={t('statistics.lowerControlLimit')}
        value={formatQuantity(lowerControlLimit, quantity)}
      />
      <ValueRow label={t('statistics.outliers')} value={formatCount(outlierCount)} />
    </SectionCard>
  );
};

const NokReasonsCard = ({nokReasons}) => {
  const {t, formatCount, formatOption} = useFormatters();
  return (
    <SectionCard title={t('statistics.nokReasons')}>
      {nokReasons.map(({nokReason, count}) => (
        <ValueRow
          key={nokReason}
          label={nokReason ? formatOption('nokReason', nokReason) : t('common.unknown')}
          value={formatCount(count)}
        />
      ))}
    </SectionCard>
  );
};

const Analysis = ({results, finalStep}) => {
  const {t} = useFormatters();
  const [sampleSize, setSampleSize] = useState(Infinity);
  const [isOkOnly, setIsOkOnly] = useState(false);
  const analysis = useMemo(
    () => analyzeResults(results, finalStep, {sampleSize, isOkOnly}),
    [results, finalStep, sampleSize, isOkOnly],
  );

  return (
    <Columns>
      <>
        <ChoiceGroup
          isLabelHidden
          label={t('statistics.sampleCount')}
          options={SAMPLE_SIZES}
          getOptionLabel={size =>
            size === Infinity ? t('common.all') : t('statistics.last', {resultCount: size})
          }
          value={sampleSize}
          onChange={setSampleSize}
        />
        <ChoiceGroup
          isLabelHidden
          label={t('common.status')}
          options={[false, true]}
          getOptionLabel={option => (option ? t('statistics.okOnly') : t('statistics.okAndNok'))}
          value={isOkOnly}
          onChange={setIsOkOnly}
        />
        <CapabilityCard analysis={analysis} isOkOnly={isOkOnly} />
        {analysis.nokReasons.length > 0 && <NokReasonsCard nokReasons={analysis.nokReasons} />}
      </>
      {analysis.capability.sampleCount > 1 && (
        <>
          <HistogramCard analysis={analysis} limits={finalStep} />
          <IndividualsCard analysis={analysis} />
        </>
      )}
    </Columns>
  );
};

const PsetStatisticsScreen = ({route}) => {
  const {slot} = route.params;
  const {t} = useFormatters();
  const psetName = useSelector(selectToolPsets)[slot - 1]?.name;
  const [progress, setProgress] = useState({});
  const query = useToolData(
    useCallback(signal => readPsetResults(slot, {signal, onProgress: setProgress}), [slot]),
  );
  const {items: results, pset} = query.data ?? {};
  const hasResults = results?.length > 0 && pset?.steps.length > 0;

  return (
    <ToolScreen
      title={joinDetails(slot, psetName)}
      headerActions={[{label: t('common.refresh'), icon: 'refresh', onPress: query.reloadData}]}>
      <ScrollContent>
        <LogQueryStatus query={query} progress={progress} />
        {hasResults && <Analysis results={results} finalStep={getFinalStep(pset)} />}
        {results && !hasResults && (
          <EmptyState icon="chart-bell-curve" message={t('statistics.noResults')} />
        )}
      </ScrollContent>
    </ToolScreen>
  );
};

export default PsetStatisticsScreen;

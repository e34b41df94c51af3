import SectionCard from '../../components/SectionCard.js';
import TrendChart from '../../components/TrendChart.js';
import {useFormatters} from '../../hooks/useFormatters.js';

const POINT_COUNT = 50;

/** `results` are newest first. */
const TorqueSparkline = ({results}) => {
  const {t, getUnitSymbol} = useFormatters();
  const points = results
    .slice(0, POINT_COUNT)
    .reverse()
    .map(({torque, status}, index) => ({index, value: torque, isMarked: status === 'NOK'}));
  const title = t('results.sparkline', {resultCount: points.length, unit: getUnitSymbol('torque')});

  return (
    <SectionCard title={title}>
      <TrendChart description={title} height={130} quantity="torque" points={points} />
    </SectionCard>
  );
};

export default TorqueSparkline;

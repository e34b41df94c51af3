import {LineChart} from 'react-native-chart-kit/v2';
import {useTheme} from 'react-native-paper';
import {Circle} from 'react-native-svg';

import ChartFrame from './ChartFrame.js';
import {convertFromNm} from '../domain/units.js';
import {useFormatters} from '../hooks/useFormatters.js';

/**
 * Draws `points` ({index, value, isMarked}) of `quantity` as a line, with a red dot on each marked
 * one and a dashed line at each of `limits`. Torque is passed in Nm.
 */
const TrendChart = ({description, height, quantity, points, limits = []}) => {
  const {units, formatNumber} = useFormatters();
  const {colors} = useTheme();
  const convertValue = value => (quantity === 'torque' ? convertFromNm(value, units) : value);
  const data = points.map(({index, value}) => ({index, value: convertValue(value)}));
  const limitValues = limits.map(convertValue);
  const values = [...data.map(point => point.value), ...limitValues];

  return (
    <ChartFrame
      description={description}
      height={height}
      renderChart={frameProps => (
        <LineChart
          {...frameProps}
          data={data}
          xKey="index"
          series={[{yKey: 'value', color: colors.secondary, strokeWidth: 1.5}]}
          curve="linear"
          decimation={false}
          showHorizontalGridLines
          yDomain={{min: Math.min(...values), max: Math.max(...values), nice: true}}
          referenceLines={limitValues.map(y => ({
            y,
            color: colors.error,
            opacity: 1,
            strokeDasharray: [6, 4],
          }))}
          formatXLabel={() => ''}
          formatYLabel={value => formatNumber(value, 3)}
          renderDot={({x, y, dataIndex}) =>
            points[dataIndex].isMarked ? <Circle cx={x} cy={y} r={3} fill={colors.error} /> : null
          }
        />
      )}
    />
  );
};

export default TrendChart;

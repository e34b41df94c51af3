import {useTheme} from 'react-native-paper';
import Svg, {Line, Rect, Text} from 'react-native-svg';

import ChartFrame, {AXIS_FONT_SIZE} from '../../components/ChartFrame.js';
import SectionCard from '../../components/SectionCard.js';
import ValueRow from '../../components/ValueRow.js';
import {useFormatters} from '../../hooks/useFormatters.js';

const AXIS_HEIGHT = 22;

/** Drawn directly, because the chart library's bar chart has no vertical reference lines. */
const HistogramCard = ({analysis: {quantity, histogram}, limits: {min, max}}) => {
  const {t, formatMagnitude, formatQuantity} = useFormatters();
  const {colors} = useTheme();
  const {start, end, counts} = histogram;
  const highestCount = Math.max(...counts);

  const renderChart = ({width, height}) => {
    const plotHeight = height - AXIS_HEIGHT;
    const binWidth = width / counts.length;
    const getX = value => ((value - start) / (end - start)) * width;
    const ticks = [
      [start, 'start'],
      [(start + end) / 2, 'middle'],
      [end, 'end'],
    ];

    return (
      <Svg width={width} height={height}>
        {counts.map((count, index) => {
          // A single result stays visible beside thousands.
          const barHeight = count && Math.max((count / highestCount) * plotHeight, 2);
          return (
            <Rect
              key={index}
              x={index * binWidth}
              y={plotHeight - barHeight}
              width={binWidth - 1}
              height={barHeight}
              fill={colors.primary}
            />
          );
        })}
        <Line x1={0} x2={width} y1={plotHeight} y2={plotHeight} stroke={colors.outline} />
        {[min, max].map((limit, index) => (
          <Line
            key={index}
            x1={getX(limit)}
            x2={getX(limit)}
            y1={0}
            y2={plotHeight}
            stroke={colors.error}
            strokeWidth={2}
            strokeDasharray="6 4"
          />
        ))}
        {ticks.map(([value, anchor]) => (
          <Text
            key={anchor}
            x={getX(value)}
            y={height - 4}
            textAnchor={anchor}
            fontSize={AXIS_FONT_SIZE}
            fill={colors.secondary}>
            {formatQuantity(value, quantity)}
          </Text>
        ))}
      </Svg>
    );
  };

  return (
    <SectionCard title={t('statistics.histogram')}>
      <ChartFrame description={t('statistics.histogram')} height={170} renderChart={renderChart} />
      <ValueRow
        label={t('statistics.limits')}
        value={`${formatMagnitude(min, quantity)}–${formatQuantity(max, quantity)}`}
      />
    </SectionCard>
  );
};

export default HistogramCard;

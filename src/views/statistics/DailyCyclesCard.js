import {useState} from 'react';
import {BarChart} from 'react-native-chart-kit/v2';
import {useSelector} from 'react-redux';

import AppButton from '../../components/AppButton.js';
import AppText from '../../components/AppText.js';
import ChartFrame from '../../components/ChartFrame.js';
import InfoDialog from '../../components/dialogs/InfoDialog.js';
import SectionCard from '../../components/SectionCard.js';
import ValueRow from '../../components/ValueRow.js';
import {fillIdleDays, getToolDate} from '../../domain/usageStatistics.js';
import {useFormatters} from '../../hooks/useFormatters.js';
import {selectToolInfo} from '../../redux/slices/connectionSlice.js';

const DailyCyclesCard = ({dailyCycles}) => {
  const {t, formatCount, formatDate, formatDayAndMonth} = useFormatters();
  const days = fillIdleDays(dailyCycles, getToolDate(useSelector(selectToolInfo)));
  const [isTableShown, setIsTableShown] = useState(false);
  const title = t('statistics.cyclesPerDay');

  if (days.length === 0) {
    return (
      <SectionCard title={title}>
        <AppText tone="secondary">{t('statistics.noCycles')}</AppText>
      </SectionCard>
    );
  }
  return (
    <SectionCard title={title}>
      <AppText tone="secondary">{`${formatDate(days[0].date)} – ${formatDate(days[days.length - 1].date)}`}</AppText>
      <ChartFrame
        description={title}
        height={170}
        renderChart={frameProps => (
          <BarChart
            {...frameProps}
            data={days.map(({date, cycleCount}) => ({label: formatDayAndMonth(date), cycleCount}))}
            xKey="label"
            yKey="cycleCount"
            barRadius={2}
            showHorizontalGridLines
            formatYLabel={formatCount}
          />
        )}
      />
      <AppButton
        tone="secondary"
        label={t('statistics.showValues')}
        onPress={() => setIsTableShown(true)}
      />
      {isTableShown && (
        <InfoDialog title={title} onDismiss={() => setIsTableShown(false)}>
          {days.map(({date, cycleCount}) => (
            <ValueRow key={date} label={formatDate(date)} value={formatCount(cycleCount)} />
          ))}
        </InfoDialog>
      )}
    </SectionCard>
  );
};

export default DailyCyclesCard;

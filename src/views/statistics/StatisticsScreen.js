import {useSelector} from 'react-redux';

import DailyCyclesCard from './DailyCyclesCard.js';
import AppIcon from '../../components/AppIcon.js';
import AppText from '../../components/AppText.js';
import Columns from '../../components/Columns.js';
import ItemList from '../../components/ItemList.js';
import ListRow from '../../components/ListRow.js';
import QueryStatus from '../../components/QueryStatus.js';
import ResultCounts from '../../components/ResultCounts.js';
import RowAvatar from '../../components/RowAvatar.js';
import StatTile from '../../components/StatTile.js';
import ToolScreen from '../../components/ToolScreen.js';
import WrapRow from '../../components/WrapRow.js';
import {listSlots} from '../../domain/pset.js';
import {computeOkRate} from '../../domain/usageStatistics.js';
import {useFormatters} from '../../hooks/useFormatters.js';
import {useToolData} from '../../hooks/useToolData.js';
import {MISSING_VALUE} from '../../i18n/valueFormatters.js';
import {selectToolPsets} from '../../redux/slices/connectionSlice.js';
import {selectLatestResult} from '../../redux/slices/liveResultsSlice.js';
import {readToolStats} from '../../redux/thunks/logThunks.js';

const UsageTiles = ({stats}) => {
  const {t, formatCount, formatPercent} = useFormatters();
  const okRate = computeOkRate(stats);
  return (
    <>
      <WrapRow minItemWidth={130}>
        <StatTile label={t('toolInfo.totalCycles')} value={formatCount(stats.totalCycles)} />
        <StatTile
          label={t('statistics.okRate')}
          value={okRate === null ? MISSING_VALUE : formatPercent(okRate, 2)}
        />
      </WrapRow>
      <ResultCounts okCount={stats.okCount} nokCount={stats.nokCount} />
      <WrapRow>
        <StatTile
          label={t('statistics.cyclesSinceCalibration')}
          value={formatCount(stats.cyclesSinceCalibration)}
        />
      </WrapRow>
    </>
  );
};

const StatisticsScreen = ({navigation}) => {
  const {t, formatPsetSummary} = useFormatters();
  const slots = listSlots(useSelector(selectToolPsets)).filter(({pset}) => pset?.steps.length > 0);
  const query = useToolData(readToolStats, useSelector(selectLatestResult));
  const stats = query.data;

  return (
    <ToolScreen title={t('screens.Statistics')}>
      <ItemList
        isGrid
        items={stats ? slots : []}
        getKey={({slot}) => slot}
        renderItem={({slot, pset}) => (
          <ListRow
            leading={<RowAvatar text={slot} />}
            title={pset.name}
            details={[formatPsetSummary(pset)]}
            trailing={<AppIcon icon="chevron-right" />}
            onPress={() => navigation.navigate('PsetStatistics', {slot})}
          />
        )}
        header={
          <>
            <QueryStatus query={query} />
            {stats && (
              <Columns>
                <UsageTiles stats={stats} />
                <DailyCyclesCard dailyCycles={stats.dailyCycles} />
              </Columns>
            )}
            {stats && slots.length > 0 && (
              <AppText variant="titleMedium" role="heading">
                {t('statistics.byPset')}
              </AppText>
            )}
          </>
        }
      />
    </ToolScreen>
  );
};

export default StatisticsScreen;

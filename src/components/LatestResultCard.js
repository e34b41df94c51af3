import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import AppText from './AppText.js';
import Notice from './Notice.js';
import ResultBadge, {RESULT_TONES} from './ResultBadge.js';
import SectionCard from './SectionCard.js';
import StatusBadge from './StatusBadge.js';
import {SPACING} from '../assets/theme.js';
import {useFormatters} from '../hooks/useFormatters.js';
import {useNow} from '../hooks/useNow.js';
import {MISSING_VALUE, joinDetails} from '../i18n/valueFormatters.js';
import {selectIsConnected} from '../redux/slices/connectionSlice.js';
import {selectAreResultsStale, selectHasSyncFailed} from '../redux/slices/liveResultsSlice.js';
import {reconnectTool} from '../redux/thunks/connectionThunks.js';

const ResultOrigin = ({result}) => {
  const {t, formatAge} = useFormatters();
  const nowMs = useNow();
  return (
    <AppText tone="secondary">
      {joinDetails(t('psets.slot', {slot: result.slot}), formatAge(nowMs - result.occurredAtMs))}
    </AppText>
  );
};

const LatestResultCard = ({result, isPaused = false}) => {
  const {t, formatMagnitude, formatOption, formatQuantity, getUnitSymbol} = useFormatters();
  const dispatch = useDispatch();
  const isStale = useSelector(selectAreResultsStale);
  const hasSyncFailed = useSelector(
    state => selectIsConnected(state) && selectHasSyncFailed(state),
  );
  const isCurrent = !isStale && !isPaused;
  const tone = result && isCurrent ? RESULT_TONES[result.status] : 'secondary';

  return (
    <SectionCard
      title={t('results.latest')}
      trailing={result && <ResultBadge status={result.status} isStale={!isCurrent} />}>
      <View accessible style={styles.values}>
        <AppText variant="displayLarge" tone={tone} maxFontSizeMultiplier={1}>
          {result ? formatMagnitude(result.torque, 'torque') : MISSING_VALUE}
          <AppText variant="headlineMedium" tone={tone}>{` ${getUnitSymbol('torque')}`}</AppText>
        </AppText>
        {result && (
          <AppText variant="headlineMedium">{formatQuantity(result.angle, 'angle')}</AppText>
        )}
      </View>
      {Boolean(result?.nokReason) && (
        <AppText variant="titleMedium" tone="error">
          {formatOption('nokReason', result.nokReason)}
        </AppText>
      )}
      {result ? (
        <ResultOrigin result={result} />
      ) : (
        <AppText tone="secondary">{t('results.empty')}</AppText>
      )}
      {result && isStale && <StatusBadge tone="warning" label={t('results.stale')} />}
      {hasSyncFailed && (
        <Notice
          message={t('results.syncFailed')}
          actions={[{label: t('common.tryAgain'), onPress: () => dispatch(reconnectTool())}]}
        />
      )}
    </SectionCard>
  );
};

const styles = StyleSheet.create({
  values: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.large,
  },
});

export default LatestResultCard;

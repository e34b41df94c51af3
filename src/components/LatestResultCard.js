import {StyleSheet, Text, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import AppText from './AppText.js';
import Notice from './Notice.js';
import ResultBadge, {RESULT_TONES} from './ResultBadge.js';
import SectionCard from './SectionCard.js';
import StatusBadge from './StatusBadge.js';
import {SPACING} from '../assets/theme.js';
import {useFormatters} from '../hooks/useFormatters.js';
import {useNow} from '../hooks/useNow.js';
import {joinDetails} from '../i18n/valueFormatters.js';
import {selectIsConnected, selectIsWriting} from '../redux/slices/connectionSlice.js';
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

const ResultValues = ({result, isCurrent}) => {
  const {formatMagnitude, formatOption, formatQuantity, getUnitSymbol} = useFormatters();
  const tone = isCurrent ? RESULT_TONES[result.status] : 'secondary';
  return (
    <>
      <View accessible style={styles.values}>
        <AppText variant="displayLarge" tone={tone} maxFontSizeMultiplier={1}>
          {formatMagnitude(result.torque, 'torque')}
          <Text style={styles.unit}>{` ${getUnitSymbol('torque')}`}</Text>
        </AppText>
        <AppText variant="headlineMedium">{formatQuantity(result.angle, 'angle')}</AppText>
      </View>
      {Boolean(result.nokReason) && (
        <AppText variant="titleMedium" tone="error">
          {formatOption('nokReason', result.nokReason)}
        </AppText>
      )}
      <ResultOrigin result={result} />
    </>
  );
};

const LatestResultCard = ({result, isPaused = false}) => {
  const {t} = useFormatters();
  const dispatch = useDispatch();
  const isStale = useSelector(selectAreResultsStale);
  const isWriting = useSelector(selectIsWriting);
  const hasSyncFailed = useSelector(
    state => selectIsConnected(state) && selectHasSyncFailed(state),
  );
  const isCurrent = !isStale && !isPaused;
  const retryAction = {
    label: t('common.tryAgain'),
    disabled: isWriting,
    onPress: () => dispatch(reconnectTool()),
  };

  return (
    <SectionCard
      title={t('results.latest')}
      trailing={result && <ResultBadge status={result.status} isStale={!isCurrent} />}>
      {result ? (
        <ResultValues result={result} isCurrent={isCurrent} />
      ) : (
        <AppText tone="secondary">{t('results.empty')}</AppText>
      )}
      {result && isStale && <StatusBadge tone="warning" label={t('results.stale')} />}
      {hasSyncFailed && <Notice message={t('results.syncFailed')} actions={[retryAction]} />}
    </SectionCard>
  );
};

const styles = StyleSheet.create({
  // No lineHeight: on a nested text it would shrink the whole line.
  unit: {fontSize: 26, letterSpacing: 0},
  values: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.large,
  },
});

export default LatestResultCard;

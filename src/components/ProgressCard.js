import {StyleSheet, View} from 'react-native';
import {ProgressBar} from 'react-native-paper';

import AppButton from './AppButton.js';
import AppText from './AppText.js';
import SectionCard from './SectionCard.js';
import {useFormatters} from '../hooks/useFormatters.js';

const BAR_HEIGHT = 10;

/** Without `fraction` the bar is indeterminate. Without `onCancel` the work cannot be cancelled. */
const ProgressCard = ({title, fraction, detail, onCancel}) => {
  const {t, formatPercent} = useFormatters();
  const isIndeterminate = fraction === undefined;
  return (
    <SectionCard
      title={title}
      trailing={
        !isIndeterminate && (
          <AppText variant="titleLarge">{formatPercent(Math.floor(fraction * 100))}</AppText>
        )
      }>
      <View style={styles.bar}>
        <ProgressBar
          aria-label={title}
          indeterminate={isIndeterminate}
          progress={fraction}
          animatedValue={fraction}
          style={styles.bar}
        />
      </View>
      {detail && <AppText tone="secondary">{detail}</AppText>}
      {onCancel && <AppButton label={t('common.cancel')} tone="secondary" onPress={onCancel} />}
    </SectionCard>
  );
};

const styles = StyleSheet.create({
  bar: {height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2},
});

export default ProgressCard;

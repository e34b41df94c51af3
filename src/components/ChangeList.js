import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Divider, TouchableRipple} from 'react-native-paper';

import AppIcon from './AppIcon.js';
import AppText from './AppText.js';
import BadgeRow from './BadgeRow.js';
import PsetDiff from './PsetDiff.js';
import StatusBadge from './StatusBadge.js';
import ValueRow from './ValueRow.js';
import {SPACING} from '../assets/theme.js';
import {useFormatters} from '../hooks/useFormatters.js';
import {joinDetails} from '../i18n/valueFormatters.js';

const CHANGE_BADGES = {
  added: {tone: 'success', icon: 'plus-circle'},
  changed: {tone: 'warning', icon: 'pencil'},
  cleared: {tone: 'error', icon: 'minus-circle'},
};

const getChangeKind = ({oldPset, newPset}) => {
  if (oldPset === null) {
    return 'added';
  }
  return newPset === null ? 'cleared' : 'changed';
};

const SlotChange = ({change, isActive, isInitiallyExpanded}) => {
  const {t} = useFormatters();
  const {slot, oldPset, newPset} = change;
  const kind = getChangeKind(change);
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded && kind === 'changed');

  return (
    <View>
      <Divider />
      <TouchableRipple
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}>
        <View style={styles.summary}>
          <View style={styles.text}>
            <AppText variant="labelLarge">
              {joinDetails(t('psets.slot', {slot}), (newPset ?? oldPset).name)}
            </AppText>
            <BadgeRow>
              <StatusBadge label={t(`changes.kinds.${kind}`)} {...CHANGE_BADGES[kind]} />
              {isActive && (
                <StatusBadge tone="primary" icon="play-circle" label={t('psets.active')} />
              )}
            </BadgeRow>
          </View>
          <AppIcon icon={isExpanded ? 'chevron-up' : 'chevron-down'} />
        </View>
      </TouchableRipple>
      {isExpanded && (
        <View style={styles.fields}>
          <PsetDiff oldPset={oldPset} newPset={newPset} />
        </View>
      )}
    </View>
  );
};

/** Lists `changes` inside a SectionCard. A slot opens into its fields' old and new values. */
const ChangeList = ({
  changes: {slotChanges, settingChanges, infoChanges = [], skippedSettingKeys = []},
  activeSlot,
}) => {
  const {t, describeValueChanges, formatOption, formatSettingValue} = useFormatters();
  return (
    <>
      {slotChanges.map(change => (
        <SlotChange
          key={change.slot}
          change={change}
          isActive={change.slot === activeSlot}
          isInitiallyExpanded={slotChanges.length === 1}
        />
      ))}
      {settingChanges.length + infoChanges.length + skippedSettingKeys.length > 0 && <Divider />}
      {describeValueChanges({settingChanges, infoChanges}).map(({label, oldValue, newValue}) => (
        <ValueRow
          key={label}
          label={label}
          value={`${formatSettingValue(oldValue)} → ${formatSettingValue(newValue)}`}
        />
      ))}
      {skippedSettingKeys.map(key => (
        <ValueRow
          key={key}
          label={formatOption('setting', key)}
          value={t('changes.skipped')}
          tone="warning"
        />
      ))}
    </>
  );
};

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingTop: SPACING.medium,
  },
  text: {flex: 1},
  fields: {paddingTop: SPACING.medium},
});

export default ChangeList;

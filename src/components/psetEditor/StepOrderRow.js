import {useWatch} from 'react-hook-form';
import {Pressable, StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {CARD_RADIUS, SPACING, TOUCH_TARGET_SIZE} from '../../assets/theme.js';
import {resolveNumberField} from '../../domain/psetDraft.js';
import {useFormatters} from '../../hooks/useFormatters.js';
import {joinDetails} from '../../i18n/valueFormatters.js';
import AppIcon from '../AppIcon.js';
import AppIconButton from '../AppIconButton.js';
import AppText from '../AppText.js';
import {useEditor} from './useEditor.js';

// A scroll that starts on the handle must not start a drag.
const DRAG_DELAY_MS = 150;

/** A one-line handle of a step; its card is too tall to drag on a phone. */
const StepOrderRow = ({index, stepCount, isDragging, onDragStart, onMove}) => {
  const {t, formatOption, formatQuantity} = useFormatters();
  const {colors} = useTheme();
  const {form} = useEditor();
  const [step, torqueUnits] = useWatch({control: form.control, name: [`steps.${index}`, 'units']});
  // The form's values lose a removed step one render before the list does.
  if (!step) {
    return null;
  }
  const target = resolveNumberField(step.target, step.type, torqueUnits);
  const number = index + 1;

  return (
    <View
      style={[
        styles.row,
        {backgroundColor: isDragging ? colors.primaryContainer : colors.surface},
      ]}>
      <Pressable
        role="button"
        aria-label={t('editor.dragStep', {number})}
        aria-selected={isDragging}
        delayLongPress={DRAG_DELAY_MS}
        onLongPress={onDragStart}
        style={styles.handle}>
        <AppIcon icon="drag" size={28} />
      </Pressable>
      <AppText style={styles.summary}>
        <AppText variant="labelLarge">{`${number}  `}</AppText>
        {joinDetails(
          formatOption('stepType', step.type),
          target !== null && formatQuantity(target, step.type, {torqueUnits}),
        )}
      </AppText>
      <AppIconButton
        icon="arrow-up"
        label={t('editor.moveUp', {number})}
        disabled={index === 0}
        onPress={() => onMove(index, index - 1)}
      />
      <AppIconButton
        icon="arrow-down"
        label={t('editor.moveDown', {number})}
        disabled={number === stepCount}
        onPress={() => onMove(index, index + 1)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: SPACING.tiny,
    padding: SPACING.tiny,
    borderRadius: CARD_RADIUS,
  },
  handle: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  summary: {flex: 1},
});

export default StepOrderRow;

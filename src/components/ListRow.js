import {StyleSheet, View} from 'react-native';
import {TouchableRipple, useTheme} from 'react-native-paper';

import AppIconButton from './AppIconButton.js';
import AppText from './AppText.js';
import {CARD_RADIUS, SPACING} from '../assets/theme.js';

/**
 * A list row with a `leading` avatar, a title, lines of `details` and `children` beneath them.
 * `action` holds the props of an AppIconButton at its right. With `isChecked` it is a checkbox.
 */
const ListRow = ({
  leading,
  title,
  details = [],
  trailing,
  action,
  isChecked,
  onPress,
  onLongPress,
  children,
}) => {
  const {colors} = useTheme();
  const content = (
    <View style={styles.content}>
      {leading}
      <View style={styles.text}>
        <AppText variant="titleMedium">{title}</AppText>
        {details.filter(Boolean).map((detail, index) => (
          <AppText key={index} tone="secondary">
            {detail}
          </AppText>
        ))}
        {children}
      </View>
      {trailing}
    </View>
  );

  return (
    <View
      style={[styles.row, {backgroundColor: isChecked ? colors.primaryContainer : colors.surface}]}>
      {onPress ? (
        <TouchableRipple
          role={isChecked === undefined ? 'button' : 'checkbox'}
          aria-checked={isChecked}
          onPress={() => onPress()}
          onLongPress={onLongPress}
          style={styles.body}>
          {content}
        </TouchableRipple>
      ) : (
        <View style={styles.body}>{content}</View>
      )}
      {action && <AppIconButton {...action} />}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    // Fills its cell, so that the two rows of a grid line are equally tall.
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: CARD_RADIUS,
    overflow: 'hidden',
  },
  body: {flex: 1},
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    minHeight: 72,
    padding: SPACING.medium,
  },
  text: {flex: 1, gap: 2},
});

export default ListRow;

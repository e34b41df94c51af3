import {StyleSheet, View} from 'react-native';
import {TextInput, useTheme} from 'react-native-paper';

import AppText from './AppText.js';
import FieldError from './FieldError.js';
import {SPACING} from '../assets/theme.js';

/** The label stands above the input, where it can wrap. */
const TextField = ({label, errorMessage, hasError = Boolean(errorMessage), ...inputProps}) => {
  const {colors} = useTheme();
  return (
    <View style={styles.field}>
      <AppText tone="secondary" aria-hidden>
        {label}
      </AppText>
      <TextInput
        mode="outlined"
        aria-label={label}
        error={hasError}
        autoCorrect={false}
        returnKeyType="done"
        style={[styles.input, {backgroundColor: colors.surface}]}
        contentStyle={styles.inputContent}
        {...inputProps}
      />
      <FieldError message={errorMessage} />
    </View>
  );
};

const styles = StyleSheet.create({
  field: {gap: SPACING.tiny},
  input: {fontSize: 18},
  inputContent: {paddingHorizontal: 10, minWidth: 0},
});

export default TextField;

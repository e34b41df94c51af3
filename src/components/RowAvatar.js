import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import AppIcon from './AppIcon.js';
import AppText from './AppText.js';

const AVATAR_SIZE = 44;

/** The circle that leads a ListRow. It shows `icon` or `text`. */
const RowAvatar = ({icon, text, tone = 'primary', isFilled = false}) => {
  const {colors} = useTheme();
  const contentTone = isFilled ? 'surface' : tone;
  return (
    <View style={[styles.avatar, {backgroundColor: colors[isFilled ? tone : `${tone}Container`]}]}>
      {icon ? (
        <AppIcon icon={icon} tone={contentTone} />
      ) : (
        <AppText variant="titleMedium" tone={contentTone} maxFontSizeMultiplier={1.5}>
          {text}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: AVATAR_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default RowAvatar;

import {View} from 'react-native';
import {Icon, useTheme} from 'react-native-paper';

/** A decorative icon; the text beside it carries the meaning for screen readers. */
const AppIcon = ({icon, tone = 'secondary', size = 24}) => {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Icon source={icon} size={size} color={colors[tone]} />
    </View>
  );
};

export default AppIcon;

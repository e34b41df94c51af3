import {Text, useTheme} from 'react-native-paper';

/** `tone` is the name of a theme colour. */
const AppText = ({variant = 'bodyLarge', tone = 'onSurface', style, ...textProps}) => {
  const {colors} = useTheme();
  return <Text variant={variant} style={[{color: colors[tone]}, style]} {...textProps} />;
};

export default AppText;

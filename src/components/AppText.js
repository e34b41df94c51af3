import {Text, useTheme} from 'react-native-paper';

/** `tone` is the name of a theme colour. */
const AppText = ({variant = 'bodyLarge', tone = 'onSurface', style, ...textProps}) => {
  const {colors} = useTheme();
  // Android scales lineHeight beyond maxFontSizeMultiplier.
  const lineStyle = textProps.maxFontSizeMultiplier && {lineHeight: undefined};
  return (
    <Text variant={variant} style={[{color: colors[tone]}, lineStyle, style]} {...textProps} />
  );
};

export default AppText;

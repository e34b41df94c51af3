import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

export const AXIS_FONT_SIZE = 13;
// The width until the first layout; it fits the smallest phone.
const INITIAL_WIDTH = 264;

/** Calls `renderChart({width, height, theme})`. Screen readers get `description` instead. */
const ChartFrame = ({description, height, renderChart}) => {
  const {colors} = useTheme();
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const theme = useMemo(
    () => ({
      background: colors.surface,
      plotBackground: colors.surface,
      grid: colors.outlineVariant,
      axis: colors.outline,
      text: colors.onSurface,
      mutedText: colors.secondary,
      series: [colors.primary],
      typography: {axisLabelSize: AXIS_FONT_SIZE},
    }),
    [colors],
  );

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width || INITIAL_WIDTH)}
      style={{height}}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {renderChart({width, height, theme})}
      </View>
    </View>
  );
};

export default ChartFrame;

import { StyleSheet, Text, TextInput, View, type TextProps, type TextStyle } from 'react-native';

import { useTheme, type HostComponents } from '../../src/design-system';

type ScalingProps = Pick<TextProps, 'style' | 'maxFontSizeMultiplier'>;

function scaleTextStyle(
  { style, maxFontSizeMultiplier }: ScalingProps,
  textScale: number,
): TextStyle {
  const scale = Math.min(textScale, maxFontSizeMultiplier ?? Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && Math.ceil(lineHeight * scale),
  };
}

/** Adds what react-native-web lacks: system font scaling, and mirroring by the `direction` style. */
export const HOST_COMPONENTS: HostComponents = {
  Text: function ScaledText(props) {
    return <Text {...props} style={[props.style, scaleTextStyle(props, useTheme().textScale)]} />;
  },
  TextInput: function ScaledTextInput(props) {
    return (
      <TextInput {...props} style={[props.style, scaleTextStyle(props, useTheme().textScale)]} />
    );
  },
  View: function DirectedView(props) {
    const webProps = { dir: StyleSheet.flatten(props.style).direction };
    return <View {...props} {...webProps} />;
  },
};

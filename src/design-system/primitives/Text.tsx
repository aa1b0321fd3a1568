import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { toUpperCase } from '../../engine/formatting/upperCase';
import { getTextStyle } from '../themes/getTextStyle';
import { useTheme } from '../themes/ThemeProvider';
import type { ColorToken } from '../tokens/colors';
import { TEXT_VARIANTS, type TextVariant } from '../tokens/typography';

// React Native reads 'left' as the start of the layout direction.
const TEXT_ALIGNMENTS = { start: 'left', center: 'center', end: 'right' } as const;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: keyof typeof TEXT_ALIGNMENTS;
  maxScale?: number;
  /** Keeps a heading variant from upper-casing its text, for player names. */
  keepsCase?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align = 'start',
  maxScale,
  keepsCase = false,
  style,
  children,
  ...nativeProps
}: TextProps): ReactElement {
  const theme = useTheme();
  const isUpperCase = 'isUpperCase' in TEXT_VARIANTS[variant] && !keepsCase;
  return (
    <NativeText
      {...nativeProps}
      allowFontScaling={false}
      style={[
        getTextStyle(theme, variant, typeof children === 'string' ? children : '', maxScale),
        { color: theme.colors[color], textAlign: TEXT_ALIGNMENTS[align] },
        style,
      ]}
    >
      {isUpperCase && typeof children === 'string'
        ? toUpperCase(children, theme.language)
        : children}
    </NativeText>
  );
}

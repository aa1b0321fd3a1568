import { useContext, type ReactElement } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';

import { toUpperCase } from '../../engine/formatting/upperCase';
import { getTextStyle } from '../themes/getTextStyle';
import { useTheme } from '../themes/ThemeProvider';
import type { ColorToken } from '../tokens/colors';
import {
  MAX_TEXT_SCALE,
  TEXT_VARIANTS,
  type TextVariant,
  type TextVariantSpec,
} from '../tokens/typography';
import { HostComponentsContext } from './hostComponents';

// React Native reads 'left' as the start of the layout direction.
const TEXT_ALIGNMENTS = { start: 'left', center: 'center', end: 'right' } as const;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: keyof typeof TEXT_ALIGNMENTS;
  /** The largest system text scale to follow, at least 1. */
  maxScale?: number;
  /** Keeps a heading variant from upper-casing its text, for player names. */
  keepsCase?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align = 'start',
  maxScale = MAX_TEXT_SCALE,
  keepsCase = false,
  style,
  children,
  ...nativeProps
}: TextProps): ReactElement {
  const theme = useTheme();
  const { Text: NativeText } = useContext(HostComponentsContext);
  const spec: TextVariantSpec = TEXT_VARIANTS[variant];
  const isUpperCase = spec.isUpperCase && !keepsCase;
  return (
    <NativeText
      {...nativeProps}
      maxFontSizeMultiplier={Math.min(maxScale, spec.maxScale ?? MAX_TEXT_SCALE)}
      style={[
        getTextStyle(theme, variant, typeof children === 'string' ? children : ''),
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

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { truncateCodePoints } from '../../../engine/formatting/text';
import { clampNumber } from '../../../engine/math/arithmetic';
import { Icon } from '../../primitives/Icon';
import { useTheme } from '../../themes/ThemeProvider';
import { ICON_SIZES, MIN_TOUCH_SIZE, OUTLINE_WIDTH, RADII, SPACING } from '../../tokens/dimensions';
import { IconButton } from '../IconButton';
import { ThemedInput } from './ThemedInput';

const MAX_QUERY_LENGTH = 80;
/** The placeholder is the field's only visible label and cannot wrap, so its scale is limited. */
const MAX_INPUT_TEXT_SCALE = 1.4;
/** The width of the longest placeholder of any language, at a text scale of 1. */
const MAX_PLACEHOLDER_WIDTH = 184;
const ICON_SIZE = ICON_SIZES.lg;
/** The part of the field's width that is outside the input, while the input is empty. */
const INPUT_INSET = 2 * OUTLINE_WIDTH + SPACING.md + ICON_SIZE + SPACING.sm;

interface SearchFieldProps {
  /** Also shown as the placeholder. */
  label: string;
  value: string;
  /** Lets typing replace a value that was restored from an earlier mount. */
  selectTextOnFocus?: boolean;
  onChangeText: (text: string) => void;
  /** Receives a pasted text of several lines in place of onChangeText. */
  onPasteLines?: (text: string) => void;
}

export function SearchField({ onPasteLines, ...props }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [width, setWidth] = useState(Infinity);
  const maxTextScale = clampNumber(
    (width - INPUT_INSET) / MAX_PLACEHOLDER_WIDTH,
    1,
    MAX_INPUT_TEXT_SCALE,
  );

  function changeMultilineText(text: string): void {
    if (text.trim().includes('\n')) {
      onPasteLines?.(text);
    } else {
      props.onChangeText(truncateCodePoints(text.replace(/[\r\n]/g, ''), MAX_QUERY_LENGTH));
    }
  }

  // A single-line input converts pasted line breaks to spaces, and maxLength truncates the text.
  const lineProps = onPasteLines
    ? ({
        multiline: true,
        numberOfLines: 1,
        submitBehavior: 'blurAndSubmit',
        onChangeText: changeMultilineText,
      } as const)
    : { maxLength: MAX_QUERY_LENGTH };

  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.box, { backgroundColor: colors.panel, borderColor: colors.outline }]}
    >
      <Icon name="search" size={ICON_SIZE} />
      <ThemedInput
        {...props}
        {...lineProps}
        role="searchbox"
        placeholder={props.label}
        maxFontSizeMultiplier={maxTextScale}
        autoCapitalize="none"
        returnKeyType="search"
        style={[styles.input, onPasteLines && styles.multilineInput]}
      />
      {props.value !== '' && (
        <IconButton
          icon="clear"
          label={t('common.clear')}
          color="textSubtle"
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingStart: SPACING.md,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADII.md,
  },
  input: { flex: 1, minHeight: MIN_TOUCH_SIZE },
  // iOS does not center the text of a multi-line input.
  multilineInput: { paddingVertical: SPACING.md, textAlignVertical: 'center' },
});

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { splitWords, truncateCodePoints } from '../../../engine/formatting/text';
import { clampNumber } from '../../../engine/math/arithmetic';
import { Icon } from '../../primitives/Icon';
import { useTheme } from '../../themes/ThemeProvider';
import { MIN_TOUCH_SIZE, OUTLINE_WIDTH, RADII, SPACING } from '../../tokens/dimensions';
import { IconButton } from '../IconButton';
import { ThemedInput } from './ThemedInput';

const MAX_QUERY_LENGTH = 80;
/** A text with more words than this is a list, when it is inserted in one change. */
const MAX_QUERY_WORD_COUNT = 6;
/** The placeholder is the field's only visible label and cannot wrap, so its scale is limited. */
const MAX_INPUT_TEXT_SCALE = 1.4;
/** The width of the longest placeholder of any language, at a text scale of 1. */
const MAX_PLACEHOLDER_WIDTH = 184;
const ICON_SIZE = 20;
/** The part of the field's width that is outside the input, while the input is empty. */
const INPUT_INSET = 2 * OUTLINE_WIDTH + SPACING.md + ICON_SIZE + SPACING.sm;

interface SearchFieldProps {
  /** Also shown as the placeholder. */
  label: string;
  value: string;
  /** Lets typing replace a value that was restored from an earlier mount. */
  selectTextOnFocus?: boolean;
  onChangeText: (text: string) => void;
  /** Receives a pasted list in place of onChangeText. Its line breaks may have become spaces. */
  onPasteList?: (text: string) => void;
}

/** On iOS, a single-line input replaces pasted line breaks with spaces, so words are counted too. */
function isPastedList(text: string, previousText: string): boolean {
  const isPasted = text.length > previousText.length + 1;
  return text.trim().includes('\n') || (isPasted && splitWords(text).length > MAX_QUERY_WORD_COUNT);
}

export function SearchField({ onPasteList, ...props }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [width, setWidth] = useState(Infinity);
  const maxTextScale = clampNumber(
    (width - INPUT_INSET) / MAX_PLACEHOLDER_WIDTH,
    1,
    MAX_INPUT_TEXT_SCALE,
  );

  function changeText(text: string): void {
    if (onPasteList && isPastedList(text, props.value)) {
      onPasteList(text);
    } else {
      props.onChangeText(truncateCodePoints(text.replace(/[\r\n]+/g, ' '), MAX_QUERY_LENGTH));
    }
  }

  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.box, { backgroundColor: colors.panel, borderColor: colors.outline }]}
    >
      <Icon name="search" size={ICON_SIZE} />
      {/* maxLength is not set, because it would truncate a pasted list. */}
      <ThemedInput
        {...props}
        role="searchbox"
        placeholder={props.label}
        maxFontSizeMultiplier={maxTextScale}
        autoCapitalize="none"
        returnKeyType="search"
        onChangeText={changeText}
        style={styles.input}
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
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../primitives/Icon';
import { useTheme } from '../../themes/ThemeProvider';
import { MIN_TOUCH_SIZE, OUTLINE_WIDTH, RADII, SPACING } from '../../tokens/dimensions';
import { IconButton } from '../IconButton';
import { ThemedInput } from './ThemedInput';

const MAX_QUERY_LENGTH = 80;

interface SearchFieldProps {
  /** Also shown as the placeholder. */
  label: string;
  value: string;
  /** Lets typing replace a text that was kept from an earlier visit. */
  selectTextOnFocus?: boolean;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.box, { backgroundColor: colors.panel, borderColor: colors.outline }]}>
      <Icon name="search" size={20} />
      <ThemedInput
        {...props}
        role="searchbox"
        placeholder={props.label}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        returnKeyType="search"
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

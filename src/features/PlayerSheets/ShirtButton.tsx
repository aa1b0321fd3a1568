import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  COMPACT_MAX_TEXT_SCALE,
  Icon,
  ICON_SIZES,
  Pressable,
  RADII,
  SPACING,
  Text,
  THIN_OUTLINE_WIDTH,
  useTheme,
} from '../../design-system';
import { joinSpokenDetails } from '../../engine/formatting/details';
import { useFormatters } from '../../i18n/useFormatters';
import { MemberShirt } from './MemberShirt';
import type { MemberProps } from './sheetProps';

const SHIRT_SIZE = 48;

/** Shows the shirt and the shirt name, and opens ShirtSheet on press. */
export function ShirtButton({ squad, member, controller }: MemberProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { getShortName } = useFormatters();
  const name = member.shirtName ?? getShortName(member.player);
  return (
    <Pressable
      label={joinSpokenDetails([t('editor.shirt.name'), name])}
      testID="shirt-name"
      onPress={() => controller.runAction('shirtName', member.player.id)}
      style={styles.button}
    >
      <MemberShirt squad={squad} member={member} size={SHIRT_SIZE} />
      <View
        style={[
          styles.nameTag,
          { backgroundColor: colors.primaryTint, borderColor: colors.outline },
        ]}
      >
        <Text variant="chip" align="center" maxScale={COMPACT_MAX_TEXT_SCALE} style={styles.name}>
          {name}
        </Text>
        <Icon name="edit" size={ICON_SIZES.xxs} color="onPrimaryTint" />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', maxWidth: '42%' },
  nameTag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.tight,
    borderWidth: THIN_OUTLINE_WIDTH,
    borderRadius: RADII.sm,
  },
  name: { flexShrink: 1 },
});

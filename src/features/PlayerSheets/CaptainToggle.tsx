import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CaptainIcon } from '../../components/CaptainIcon';
import {
  COMPACT_MAX_TEXT_SCALE,
  MIN_TOUCH_SIZE,
  Pressable,
  SPACING,
  Text,
  useTheme,
} from '../../design-system';
import { toggleCaptain } from '../../engine/squad/memberEdits';
import { useEditSquad } from '../../store/useSquad';
import type { MemberProps } from './sheetProps';

const ICON_SIZE = 32;

export function CaptainToggle({ squad, member }: Omit<MemberProps, 'controller'>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const editSquad = useEditSquad(squad.id);
  const isCaptain = squad.captainId === member.player.id;
  return (
    <Pressable
      role="switch"
      aria-checked={isCaptain}
      label={t('editor.member.captain')}
      onPress={() => editSquad((latestSquad) => toggleCaptain(latestSquad, member.player.id))}
      style={styles.toggle}
    >
      <CaptainIcon size={ICON_SIZE} outlineColor={isCaptain ? undefined : colors.textSubtle} />
      <Text
        variant={isCaptain ? 'chip' : 'caption'}
        color={isCaptain ? 'text' : 'textSubtle'}
        maxScale={COMPACT_MAX_TEXT_SCALE}
      >
        {t('editor.member.captain')}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  toggle: { alignItems: 'center', gap: SPACING.xxs, minWidth: MIN_TOUCH_SIZE },
});

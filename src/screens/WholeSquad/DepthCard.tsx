import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyShirt } from '../../components/Shirt';
import { StatusIcon } from '../../components/StatusIcon';
import { Card, Icon, ICON_SIZES, Pressable, SPACING, Text, useTheme } from '../../design-system';
import { joinSpokenDetails } from '../../engine/formatting/details';
import { hasCover } from '../../engine/squad/depth';
import { findMember, getBackupMembers, getSlot } from '../../engine/squad/selectors';
import { MemberShirt } from '../../features/PlayerSheets/MemberShirt';
import { getSlotAbbreviation, getSlotLabel } from '../../i18n/lineupLabels';
import { useFormatters } from '../../i18n/useFormatters';
import type { Squad, SquadMember } from '../../types/squad';
import { RoleTag } from './RoleTag';

interface DepthCardProps {
  squad: Squad;
  slotIndex: number;
  onPress: () => void;
}

const SHIRT_SIZE = 40;
const ICON_SIZE = 16;

export function DepthCard({ squad, slotIndex, onPress }: DepthCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { getName, language } = useFormatters();
  const starter = findMember(squad, getSlot(squad, slotIndex).playerId);
  const isCovered = hasCover(squad, slotIndex);
  return (
    <Pressable
      label={joinSpokenDetails([
        getSlotLabel(squad, slotIndex, t, language),
        !isCovered && t('wholeSquad.depth.noCover'),
      ])}
      accessibilityHint={t('wholeSquad.depth.editHint')}
      testID={`depth-${getSlot(squad, slotIndex).role}`}
      onPress={onPress}
    >
      <Card isRaised={false} contentStyle={styles.card}>
        {starter ? (
          <MemberShirt squad={squad} member={starter} size={SHIRT_SIZE} />
        ) : (
          <EmptyShirt size={SHIRT_SIZE} color={colors.text} />
        )}
        <View style={styles.lines}>
          <View style={styles.line}>
            <Text variant="bodyBold" color={starter ? 'text' : 'textSubtle'} style={styles.fill}>
              {starter ? getName(starter.player) : t('editor.marker.empty')}
            </Text>
            <RoleTag label={getSlotAbbreviation(squad, slotIndex, t)} />
          </View>
          {getBackupMembers(squad, slotIndex).map((member, index) => (
            <BackupLine key={member.player.id} member={member} rank={index + 1} />
          ))}
          {!isCovered && (
            <View style={styles.line}>
              <Icon name="warning" size={ICON_SIZE} color="onErrorTint" />
              <Text variant="label" color="onErrorTint" style={styles.fill}>
                {t('wholeSquad.depth.noCover')}
              </Text>
            </View>
          )}
        </View>
        <View style={styles.chevron}>
          <Icon name="forward" size={ICON_SIZES.lg} color="textSubtle" />
        </View>
      </Card>
    </Pressable>
  );
}

function BackupLine({ member, rank }: { member: SquadMember; rank: number }): ReactElement {
  const { t } = useTranslation();
  const { getName, formatInteger } = useFormatters();
  const { player, status } = member;
  return (
    <View style={styles.backupLine}>
      <Text variant="section" color="onPrimaryTint" align="center" style={styles.rank}>
        {formatInteger(rank)}
      </Text>
      <View style={styles.backup}>
        <Text color={status === 'none' ? 'text' : 'textSubtle'} style={styles.text}>
          {getName(player)}
        </Text>
        {status !== 'none' && (
          <View style={[styles.line, styles.text]}>
            <StatusIcon status={status} size={ICON_SIZE} />
            <Text variant="caption" color="textSubtle" style={styles.text}>
              {t(`common.status.${status}`)}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    padding: SPACING.sm,
    paddingStart: SPACING.md,
    paddingEnd: SPACING.xs,
  },
  lines: { flex: 1, gap: SPACING.xxs, marginStart: SPACING.md, marginEnd: SPACING.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tight },
  fill: { flex: 1 },
  backup: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  text: { flexShrink: 1 },
  backupLine: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.tight },
  rank: { minWidth: ICON_SIZE },
  chevron: { paddingTop: SPACING.xxs },
});

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PitchThumbnail } from '../../components/PitchThumbnail';
import { getQuotaChipLabel, QuotaChip } from '../../components/QuotaChip';
import { TeamBadge } from '../../components/TeamBadge';
import { getFormation } from '../../data/formations';
import {
  Card,
  Chip,
  COMPACT_MAX_TEXT_SCALE,
  getWordFitScale,
  IconButton,
  OUTLINE_WIDTH,
  Pressable,
  SPACING,
  Text,
  useTheme,
} from '../../design-system';
import { getQuotaSummary } from '../../engine/quota/quotaSummary';
import { getMemberCount } from '../../engine/squad/selectors';
import type { Squad } from '../../types/squad';
import { useBadgePhotoUri } from '../../store/useBadgePhotoUri';
import { SQUAD_MENU_ITEMS, type SquadAction } from './squadActions';

export const SQUAD_CARD_MIN_HEIGHT = 124;
const THUMBNAIL_WIDTH = 92;
const BADGE_SIZE = 50;
/** The screen's margins and the card's outlines, paddings, badge, options button and thumbnail. */
const WIDTH_BESIDE_TITLE =
  3 * SPACING.lg + 3 * OUTLINE_WIDTH + 2 * SPACING.md + SPACING.sm + BADGE_SIZE + THUMBNAIL_WIDTH;

interface SquadCardProps {
  squad: Squad;
  onAction: (action: SquadAction) => void;
}

export function SquadCard({ squad, onAction }: SquadCardProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const titleScale = getWordFitScale(
    theme,
    squad.name,
    useWindowDimensions().width - WIDTH_BESIDE_TITLE,
  );
  const photoUri = useBadgePhotoUri(squad.badge);
  const [thumbnailHeight, setThumbnailHeight] = useState(SQUAD_CARD_MIN_HEIGHT);
  const formationLabel = getFormation(squad.formationId).label;
  const playerCountLabel = t('common.playerCount', { count: getMemberCount(squad) });
  const quotaSummary = getQuotaSummary(squad);

  return (
    <Card>
      <Pressable
        label={squad.name}
        accessibilityHint={[
          formationLabel,
          playerCountLabel,
          ...(quotaSummary ? [getQuotaChipLabel(quotaSummary, t)] : []),
        ].join(', ')}
        accessibilityActions={SQUAD_MENU_ITEMS.map(({ action, labelKey }) => ({
          name: action,
          label: t(labelKey),
        }))}
        onAccessibilityAction={({ nativeEvent }) => onAction(nativeEvent.actionName as SquadAction)}
        onPress={() => onAction('open')}
        style={styles.card}
      >
        <View style={styles.details}>
          <View style={styles.titleRow}>
            <TeamBadge badge={squad.badge} photoUri={photoUri} size={BADGE_SIZE} />
            <View style={styles.titleText}>
              <Text variant="title" maxScale={titleScale}>
                {squad.name}
              </Text>
              <Text variant="caption" color="textSubtle">
                {playerCountLabel}
              </Text>
            </View>
          </View>
          <View style={styles.chips}>
            <Chip label={formationLabel} tone="selected" maxScale={COMPACT_MAX_TEXT_SCALE} />
            {quotaSummary && <QuotaChip summary={quotaSummary} isCompact />}
          </View>
        </View>
        <View
          style={[styles.thumbnail, { borderColor: theme.colors.outline }]}
          onLayout={({ nativeEvent }) => setThumbnailHeight(nativeEvent.layout.height)}
        >
          <View style={StyleSheet.absoluteFill}>
            <PitchThumbnail
              pitchStyleId={squad.pitchStyleId}
              formationId={squad.formationId}
              kit={squad.badge}
              width={THUMBNAIL_WIDTH}
              height={thumbnailHeight}
            />
          </View>
        </View>
      </Pressable>
      <View style={styles.optionsButton}>
        <IconButton
          icon="more"
          color="textSubtle"
          label={t('squads.actionsFor', { name: squad.name })}
          onPress={() => onAction('actions')}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', minHeight: SQUAD_CARD_MIN_HEIGHT },
  details: { flex: 1, justifyContent: 'space-between', gap: SPACING.md, padding: SPACING.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingEnd: SPACING.lg },
  titleText: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  thumbnail: { width: THUMBNAIL_WIDTH + OUTLINE_WIDTH, borderStartWidth: OUTLINE_WIDTH },
  optionsButton: { position: 'absolute', top: 0, end: THUMBNAIL_WIDTH - SPACING.xs },
});

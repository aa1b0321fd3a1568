import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PitchThumbnail } from '../../components/PitchThumbnail';
import { QuotaChip, useQuotaChipLabel } from '../../components/QuotaChip';
import { TeamBadge } from '../../components/TeamBadge';
import { TransferChip } from '../../components/TransferChip';
import { getFormationLabel } from '../../engine/formation/getFormationLabel';
import {
  Card,
  Chip,
  COMPACT_MAX_TEXT_SCALE,
  IconButton,
  OUTLINE_WIDTH,
  Pressable,
  SPACING,
  Text,
  useTheme,
} from '../../design-system';
import { joinSpokenDetails } from '../../engine/formatting/details';
import { getQuotaSummary } from '../../engine/quota/quotaSummary';
import { getSquadSize } from '../../engine/squad/selectors';
import { hasTransfers } from '../../engine/transfer/selectors';
import { getTransferPlan } from '../../engine/transfer/transferPlan';
import { describePlan } from '../../i18n/transferTexts';
import { useFormatters } from '../../i18n/useFormatters';
import type { Squad } from '../../types/squad';
import { useBadgePhotoUri } from '../../store/useBadgePhotoUri';
import { SQUAD_MENU_ITEMS, type SquadAction } from './squadActions';

export const SQUAD_CARD_MIN_HEIGHT = 124;
const THUMBNAIL_WIDTH = 92;
const BADGE_SIZE = 50;
/** With less width beside the badge, the title wraps below it. */
const MIN_TITLE_WIDTHS = { barlow: 120, system: 150 };

interface SquadCardProps {
  squad: Squad;
  onAction: (action: SquadAction) => void;
}

export function SquadCard({ squad, onAction }: SquadCardProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const theme = useTheme();
  const minTitleWidth = theme.usesSystemFont ? MIN_TITLE_WIDTHS.system : MIN_TITLE_WIDTHS.barlow;
  const photoUri = useBadgePhotoUri(squad.badge);
  const [thumbnailHeight, setThumbnailHeight] = useState(SQUAD_CARD_MIN_HEIGHT);
  const formationLabel = getFormationLabel(squad);
  const playerCountLabel = t('common.playerCount', { count: getSquadSize(squad) });
  const getQuotaChipLabel = useQuotaChipLabel();
  const quotaSummary = getQuotaSummary(squad);
  const plan = hasTransfers(squad) ? getTransferPlan(squad, formatters.displayCurrency) : null;

  return (
    <Card>
      <Pressable
        label={squad.name}
        accessibilityHint={joinSpokenDetails([
          formationLabel,
          playerCountLabel,
          quotaSummary && getQuotaChipLabel(quotaSummary),
          plan && describePlan(plan, t, formatters),
        ])}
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
            <View style={[styles.titleText, { flexBasis: minTitleWidth * theme.textScale }]}>
              <Text variant="title" keepsCase={formatters.mustKeepCase(squad.name)}>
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
            {plan && <TransferChip plan={plan} />}
          </View>
        </View>
        <View
          style={[styles.thumbnail, { borderColor: theme.colors.outline }]}
          onLayout={({ nativeEvent }) => setThumbnailHeight(nativeEvent.layout.height)}
        >
          <View style={StyleSheet.absoluteFill}>
            <PitchThumbnail
              pitchStyleId={squad.pitchStyleId}
              slots={squad.slots}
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
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingEnd: SPACING.lg,
  },
  titleText: { flexGrow: 1, maxWidth: '100%' },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  thumbnail: { width: THUMBNAIL_WIDTH + OUTLINE_WIDTH, borderStartWidth: OUTLINE_WIDTH },
  optionsButton: { position: 'absolute', top: 0, end: THUMBNAIL_WIDTH - SPACING.xs },
});

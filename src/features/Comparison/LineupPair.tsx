import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LineupPitch } from '../../components/LineupPitch';
import {
  Card,
  OUTLINE_WIDTH,
  SectionHeader,
  SPACING,
  Text,
  useContentColumn,
} from '../../design-system';
import { listDifferingStarters } from '../../engine/squad/compareSquads';
import { useFormatters } from '../../i18n/useFormatters';
import type { Squad, SquadMember } from '../../types/squad';

const PITCH_ASPECT_RATIO = 0.62;
/** Each pitch is laid out at this width and scaled down, so that markers keep their proportions. */
const PITCH_LAYOUT_WIDTH = 190;

interface LineupPairProps {
  beforeSquad: Squad;
  afterSquad: Squad;
}

export function LineupPair({ beforeSquad, afterSquad }: LineupPairProps): ReactElement {
  const { t } = useTranslation();
  const beforeStarters = listDifferingStarters(beforeSquad, afterSquad);
  const afterStarters = listDifferingStarters(afterSquad, beforeSquad);
  const hasDifferences = beforeStarters.length + afterStarters.length > 0;
  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('compare.lineups')}
        detail={t(hasDifferences ? 'compare.differencesHighlighted' : 'compare.sameLineups')}
      />
      <View style={styles.pitches}>
        <HalfWidthPitch squad={beforeSquad} differingStarters={beforeStarters} />
        <HalfWidthPitch squad={afterSquad} differingStarters={afterStarters} />
      </View>
    </View>
  );
}

interface HalfWidthPitchProps {
  squad: Squad;
  differingStarters: readonly SquadMember[];
}

function HalfWidthPitch({ squad, differingStarters }: HalfWidthPitchProps): ReactElement {
  const { t } = useTranslation();
  const { getName } = useFormatters();
  const width = (useContentColumn().width - 2 * SPACING.lg - SPACING.sm) / 2 - 2 * OUTLINE_WIDTH;
  const names = differingStarters.map(({ player }) => getName(player)).join(', ');
  return (
    <View style={styles.column}>
      <Card isRaised={false}>
        <View
          accessible
          role="img"
          aria-label={t(names ? 'compare.pitchDifferences' : 'compare.pitchOf', {
            name: squad.name,
            names,
          })}
          style={[styles.pitch, { width, height: width / PITCH_ASPECT_RATIO }]}
        >
          <View style={{ transform: [{ scale: width / PITCH_LAYOUT_WIDTH }] }}>
            <LineupPitch
              squad={squad}
              width={PITCH_LAYOUT_WIDTH}
              height={PITCH_LAYOUT_WIDTH / PITCH_ASPECT_RATIO}
              showBackups={false}
              highlightedPlayerIds={differingStarters.map(({ player }) => player.id)}
            />
          </View>
        </View>
      </Card>
      <Text aria-hidden variant="caption" color="textSubtle" align="center">
        {squad.name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, marginTop: SPACING.sm },
  pitches: { flexDirection: 'row', gap: SPACING.sm },
  column: { flex: 1, gap: SPACING.xs },
  pitch: { alignItems: 'center', justifyContent: 'center' },
});

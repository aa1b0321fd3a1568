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
import { formatList } from '../../engine/formatting/list';
import { listDifferingStarters } from '../../engine/squad/compareSquads';
import { useFormatters } from '../../i18n/useFormatters';
import type { Squad, SquadMember } from '../../types/squad';
import { getPairLayout, PITCH_GAP } from './getPairLayout';

interface LineupPairProps {
  beforeSquad: Squad;
  afterSquad: Squad;
}

export function LineupPair({ beforeSquad, afterSquad }: LineupPairProps): ReactElement {
  const { t } = useTranslation();
  const { isStacked, pitchSize } = getPairLayout(useContentColumn().width);
  const beforeStarters = listDifferingStarters(beforeSquad, afterSquad);
  const afterStarters = listDifferingStarters(afterSquad, beforeSquad);
  const hasDifferences = beforeStarters.length + afterStarters.length > 0;
  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('compare.lineups')}
        detail={t(hasDifferences ? 'compare.differencesHighlighted' : 'compare.sameLineups')}
      />
      <View style={[styles.pitches, !isStacked && styles.row]}>
        <ComparedPitch
          side="from"
          squad={beforeSquad}
          differingStarters={beforeStarters}
          size={pitchSize}
        />
        <ComparedPitch
          side="to"
          squad={afterSquad}
          differingStarters={afterStarters}
          size={pitchSize}
        />
      </View>
    </View>
  );
}

interface ComparedPitchProps {
  side: 'from' | 'to';
  squad: Squad;
  differingStarters: readonly SquadMember[];
  size: { width: number; height: number };
}

function ComparedPitch({ side, squad, differingStarters, size }: ComparedPitchProps): ReactElement {
  const { t } = useTranslation();
  const { getName, language } = useFormatters();
  const names = formatList(
    differingStarters.map(({ player }) => getName(player)),
    language,
  );
  return (
    <View style={[styles.column, { width: size.width + 2 * OUTLINE_WIDTH }]}>
      <View aria-hidden style={styles.caption}>
        <Text variant="caption" color="textSubtle">
          {t(`compare.${side}`)}
        </Text>
        <Text variant="label" style={styles.name}>
          {squad.name}
        </Text>
      </View>
      <Card isRaised={false}>
        <View
          accessible
          role="img"
          aria-label={t(names ? 'compare.pitchDifferences' : 'compare.pitchOf', {
            name: squad.name,
            names,
          })}
        >
          <LineupPitch
            squad={squad}
            width={size.width}
            height={size.height}
            showBackups={false}
            highlightedPlayerIds={differingStarters.map(({ player }) => player.id)}
          />
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, marginTop: SPACING.sm },
  pitches: { gap: PITCH_GAP },
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { gap: SPACING.xs },
  caption: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  name: { flexShrink: 1 },
});

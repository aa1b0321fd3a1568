import { useMemo, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../../../design-system';
import { autoFill } from '../../../engine/squad/autoFill';
import { createSquad } from '../../../engine/squad/createSquad';
import { RosterPreview } from '../../../features/TeamBrowser/RosterPreview';
import type { TeamRoster } from '../../../types/snapshot';

/** The previewed squad is never stored. */
const PREVIEW_IDENTITY = { id: 'preview', name: 'preview', createdAt: '1970-01-01T00:00:00.000Z' };

interface TeamPageProps {
  roster: TeamRoster;
  /** Used when the team has no line-up. */
  formationId: string;
}

export function TeamPage({ roster, formationId }: TeamPageProps): ReactElement {
  const filledSquad = useMemo(
    () => autoFill(createSquad({ ...PREVIEW_IDENTITY, formationId }), roster),
    [formationId, roster],
  );
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <RosterPreview roster={roster} filledSquad={filledSquad} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});

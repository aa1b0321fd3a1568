import { isSmallSided } from '../../../data/formations';
import { getRoleLabel } from '../../../data/roles';
import { getFormationLabel } from '../../../engine/formation/getFormationLabel';
import { hasCover } from '../../../engine/squad/depth';
import {
  findMember,
  getBackupMembers,
  getBackupSlotIndexes,
  getBenchMembers,
  getStarters,
} from '../../../engine/squad/selectors';
import type { PitchContent, PitchSlot } from '../../../graphics/image/arrangeOnPitch';
import type { ContentContext, ImageDescription } from './contentContext';
import { createBenchSections, createEntryFactory } from './createEntries';
import { createQuotaLine } from './quotaContent';

function createSlots(context: ContentContext): PitchSlot[] {
  const { squad, t } = context;
  const createEntry = createEntryFactory(context);
  return squad.slots.map(({ x, y, role, playerId }, slotIndex) => {
    const starter = findMember(squad, playerId);
    return {
      x,
      y,
      roleLabel: t(`common.role.${getRoleLabel(role)}`),
      starter: starter ? createEntry(starter) : null,
      backups: getBackupMembers(squad, slotIndex).map(createEntry),
      hasCover: hasCover(squad, slotIndex),
    };
  });
}

function createPitch({ squad }: ContentContext, slots: readonly PitchSlot[]): PitchContent {
  return { pitchStyleId: squad.pitchStyleId, kit: squad.badge, slots };
}

export function describeLineup(context: ContentContext): ImageDescription {
  const { squad, options, t } = context;
  const slots = createSlots(context)
    .filter(({ starter }) => starter !== null || !isSmallSided(squad))
    .map((slot) => (options.showSubs ? slot : { ...slot, backups: [] }));
  return {
    tag: getFormationLabel(squad),
    verdict: createQuotaLine(context),
    content: {
      kind: 'squad',
      pitch: createPitch(context, slots),
      teamSheet: getStarters(squad).map(createEntryFactory(context, 'full')),
      sections: createBenchSections(getBenchMembers(squad), t('images.squad.substitutes'), context),
    },
  };
}

/** A card's heading shows the position, and the substitutes toggle hides no backup. */
export function describeDepthChart(context: ContentContext): ImageDescription {
  const { squad, options, t, formatters } = context;
  const slots = createSlots({ ...context, options: { ...options, showPositions: false } }).map(
    (slot) => (options.showPositions ? slot : { ...slot, roleLabel: '' }),
  );
  const otherMembers = getBenchMembers(squad).filter(
    ({ player }) => getBackupSlotIndexes(squad, player.id).length === 0,
  );
  return {
    tag: getFormationLabel(squad),
    verdict: createQuotaLine(context),
    content: {
      kind: 'depthChart',
      pitch: createPitch(context, slots),
      texts: {
        noStarter: t('images.depthChart.noStarter'),
        noCover: t('wholeSquad.depth.noCover'),
        moreBackups: formatters.toUpperCase(t('images.depthChart.moreBackups')),
      },
      sections: createBenchSections(otherMembers, t('images.depthChart.others'), context),
    },
  };
}

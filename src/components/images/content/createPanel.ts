import { joinDetails } from '../../../engine/formatting/details';
import type { ImageEntry } from '../../../graphics/image/imageEntry';
import type { PanelContent } from '../../../graphics/image/layoutPanels';
import type { SquadMember } from '../../../types/squad';
import type { ContentContext } from './contentContext';
import { isShown } from './createEntries';

interface PanelOptions<Entry> extends Pick<
  PanelContent,
  'heading' | 'headerColor' | 'summary' | 'emptyText'
> {
  caption?: string;
  members: readonly SquadMember[];
  createEntry: (member: SquadMember) => Entry;
}

/** Counts the members that the substitutes toggle hides. It is empty when there are none. */
export function getHiddenText(members: readonly SquadMember[], context: ContentContext): string {
  const count = members.filter((member) => !isShown(member, context)).length;
  return count > 0 ? context.t('images.benchCount', { count }) : '';
}

export function createPanel<Entry extends ImageEntry>(
  { heading, caption, emptyText, members, createEntry, ...header }: PanelOptions<Entry>,
  context: ContentContext,
): PanelContent & { entries: Entry[] } {
  const entries = members.filter((member) => isShown(member, context)).map(createEntry);
  const hiddenText = getHiddenText(members, context);
  return {
    ...header,
    heading: context.formatters.toUpperCase(heading),
    caption: joinDetails([caption, entries.length > 0 && hiddenText]),
    entries,
    kit: context.squad.badge,
    emptyText: hiddenText || emptyText,
  };
}

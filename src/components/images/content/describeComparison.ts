import { compareSquads } from '../../../engine/squad/compareSquads';
import type { PanelContent } from '../../../graphics/image/layoutPanels';
import type { Squad } from '../../../types/squad';
import type { ContentContext, ImageDescription } from './contentContext';
import { createEntryFactory } from './createEntries';
import { createPanel } from './createPanel';
import { createStatistics } from './createStatistics';

/** The members added and removed between baseSquad and squad, and the changed statistics. */
export function describeComparison(context: ContentContext): ImageDescription {
  const { baseSquad, squad, options, today, t, formatters } = context;
  const comparison = compareSquads(baseSquad, squad, today);

  function createGroup(direction: 'ins' | 'outs', sourceSquad: Squad): PanelContent {
    const sourceContext = { ...context, squad: sourceSquad };
    const createEntry = createEntryFactory(sourceContext);
    return createPanel(
      {
        heading: t(`images.comparison.${direction}.heading`),
        headerColor: direction === 'ins' ? 'success' : 'error',
        summary: { text: String(comparison[direction].length) },
        members: comparison[direction],
        createEntry(member) {
          const { marketValue } = member.player;
          const entry = createEntry(member);
          const valueTexts = marketValue === null ? [] : [formatters.formatMoney(marketValue)];
          return { ...entry, details: [...entry.details, ...valueTexts] };
        },
        emptyText: t(`images.comparison.${direction}.empty`),
      },
      sourceContext,
    );
  }

  return {
    tag: `+${comparison.ins.length} −${comparison.outs.length}`,
    content: {
      kind: 'comparison',
      panels: [createGroup('ins', squad), createGroup('outs', baseSquad)],
      statistics: createStatistics(comparison, options.showAges, formatters, t).map(
        (statistic) => ({
          ...statistic,
          label: formatters.toUpperCase(statistic.label),
        }),
      ),
    },
  };
}

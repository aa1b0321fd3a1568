import { joinDetails } from '../../../engine/formatting/details';
import { getYoungThreshold } from '../../../engine/quota/classifyMember';
import { formatLimits } from '../../../engine/quota/formatLimits';
import { findMatchingPreset } from '../../../engine/quota/presets';
import {
  findLimit,
  getQuotaSummary,
  groupMembersByCategory,
} from '../../../engine/quota/quotaSummary';
import type { PanelContent } from '../../../graphics/image/layoutPanels';
import {
  formatCounter,
  getCategoryName,
  getPresetName,
  listFixes,
  listNotes,
} from '../../../i18n/quotaTexts';
import type { ForeignCategory, QuotaSummary } from '../../../types/quota';
import type { ContentContext, ImageDescription } from './contentContext';
import { createEntryFactory, isShown } from './createEntries';
import { createPanel, getHiddenText } from './createPanel';
import { createLimitMeter, createVerdict, formatLimit } from './quotaContent';

/** The home nation and the preset, the limits that have no panel, and each fix and explanation. */
function listBannerNotes(summary: QuotaSummary, context: ContentContext): string[] {
  const { t, formatters } = context;
  const count = summary.youngOverflowCount;
  const preset = findMatchingPreset(summary.rule);
  return [
    joinDetails([
      formatters.getNationName(summary.rule.homeNation),
      preset && getPresetName(preset, t, formatters.language),
    ]),
    joinDetails(
      summary.limits
        .filter(({ kind }) => kind === 'starters' || kind === 'squad')
        .map((limit) => formatLimit(limit, summary, context)),
    ),
    ...listFixes(summary, t),
    // The page's sentence about young players is too long for the banner.
    count > 0 ? t('images.foreign.overflow', { count }) : '',
    ...listNotes({ ...summary, youngOverflowCount: 0 }, t),
  ].filter((note) => note !== '');
}

/** The squad's rule must be on. */
export function describeForeignPlayers(context: ContentContext): ImageDescription {
  const { squad, t, formatters } = context;
  const summary = getQuotaSummary(squad);
  if (!summary) {
    throw new RangeError(`squad "${squad.id}" must have an enabled foreignRule`);
  }
  const { rule } = summary;
  const members = groupMembersByCategory(squad);
  const createEntry = createEntryFactory(context);
  const youngThreshold = getYoungThreshold(rule);

  const createGroup = (category: ForeignCategory): PanelContent => {
    const limit = findLimit(summary, category);
    return createPanel(
      {
        heading: getCategoryName(category, rule, t),
        headerColor: 'paper',
        caption:
          category === 'youngForeign' && youngThreshold
            ? t('images.foreign.threshold', { date: formatters.formatDate(youngThreshold) })
            : undefined,
        summary: limit
          ? {
              text: formatCounter(limit),
              isWarning: limit.excessCount > 0,
              meter: createLimitMeter(limit, summary),
            }
          : { text: String(members[category].length) },
        members: members[category],
        createEntry,
        emptyText: t('images.foreign.empty'),
      },
      context,
    );
  };

  const verdict = createVerdict(summary, t);
  const domesticName = formatters.toUpperCase(getCategoryName('domestic', rule, t));
  return {
    // A single limit is a bare number, which only its panel's counter explains.
    tag: rule.youngForeignMax ? formatLimits(rule) : null,
    content: {
      kind: 'foreign',
      verdict: { ...verdict, text: formatters.toUpperCase(verdict.text) },
      notes: listBannerNotes(summary, context),
      panels:
        rule.youngForeignMax === 0
          ? [createGroup('foreign')]
          : [createGroup('foreign'), createGroup('youngForeign')],
      domestic: {
        heading: joinDetails([
          domesticName,
          summary.domesticCount,
          getHiddenText(members.domestic, context),
        ]),
        entries: members.domestic.filter((member) => isShown(member, context)).map(createEntry),
      },
    },
  };
}

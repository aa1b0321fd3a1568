import { joinDetails } from '../../../engine/formatting/details';
import { getQuotaSummary } from '../../../engine/quota/quotaSummary';
import {
  getTransferPlan,
  type PlanEntry,
  type TransferPlan,
} from '../../../engine/transfer/transferPlan';
import type { TransfersContent } from '../../../graphics/image/layoutTransfers';
import type { MoveEntry, MovesPanel } from '../../../graphics/image/measureMoves';
import { describeOtherClub } from '../../../i18n/transferTexts';
import type { Money } from '../../../types/transfer';
import type { ContentContext, ImageDescription } from './contentContext';
import { createEntryFactory } from './createEntries';
import { createLimitMeter, createVerdict, formatLimit } from './quotaContent';

const UNKNOWN_AMOUNT = '?';

function describeTerms(
  entry: PlanEntry,
  { options, t, formatters }: ContentContext,
): Pick<MoveEntry, 'clubText' | 'feeText' | 'termsText'> {
  const { fee } = entry;
  const { kind } = entry.transfer;
  const unknownFeeText = kind === 'permanent' ? UNKNOWN_AMOUNT : '';
  const feeText = fee ? formatters.formatExactMoney(fee) : unknownFeeText;
  return {
    clubText: describeOtherClub(entry, t, formatters) ?? '',
    feeText: options.showFees ? feeText : '',
    termsText: kind === 'permanent' ? '' : formatters.toUpperCase(t(`transfers.kind.${kind}`)),
  };
}

function createMovesPanel(
  direction: 'ins' | 'outs',
  moves: readonly PlanEntry[],
  total: Money,
  context: ContentContext,
): MovesPanel {
  const { squad, options, t, formatters } = context;
  const createEntry = createEntryFactory(context, 'full');
  const heading = formatters.toUpperCase(t(`images.comparison.${direction}.heading`));
  const hasTotal = options.showFees && total.cents > 0;
  return {
    heading: joinDetails([heading, moves.length]),
    headerColor: direction === 'ins' ? 'success' : 'ink',
    caption: '',
    summary: { text: hasTotal ? formatters.formatExactMoney(total) : '' },
    // The panel's heading gives the direction, so the entries have no marks.
    entries: moves.map((move) => ({
      ...createEntry(move.member),
      ...describeTerms(move, context),
      isCaptain: false,
      status: 'none',
      signingLabel: null,
    })),
    kit: squad.badge,
    emptyText: t(`images.comparison.${direction}.empty`),
  };
}

function describeNetSpend(
  { netSpend, isNetSpendKnown, unknownFeeCount: count }: TransferPlan,
  { t, formatters }: ContentContext,
): TransfersContent['netSpend'] {
  return {
    label: formatters.toUpperCase(t('transfers.netSpend')),
    value: isNetSpendKnown ? formatters.formatExactMoney(netSpend) : UNKNOWN_AMOUNT,
    note: count > 0 ? t('transfers.unknownFees', { count }) : '',
  };
}

function describeQuota(context: ContentContext): TransfersContent['quota'] {
  const summary = getQuotaSummary(context.squad);
  if (!summary) {
    return null;
  }
  const verdict = createVerdict(summary, context.t);
  return {
    verdict: { ...verdict, text: context.formatters.toUpperCase(verdict.text) },
    limits: summary.limits.map((limit) => ({
      text: formatLimit(limit, summary, context),
      isWarning: limit.excessCount > 0,
      meter: createLimitMeter(limit, summary),
    })),
  };
}

/** Every move is shown, on the bench or not, so that the rows add up to the totals. */
export function describeTransfers(context: ContentContext): ImageDescription {
  const plan = getTransferPlan(context.squad, context.formatters.displayCurrency);
  return {
    content: {
      kind: 'transfers',
      netSpend: context.options.showFees ? describeNetSpend(plan, context) : null,
      quota: describeQuota(context),
      panels: [
        createMovesPanel('ins', plan.ins, plan.spent, context),
        createMovesPanel('outs', plan.outs, plan.received, context),
      ],
    },
  };
}

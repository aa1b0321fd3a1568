import { getBenchMembers } from '../../engine/squad/selectors';
import type { DisplayCurrency } from '../../engine/transfer/convertMoney';
import { getTransferPlan, type PlanEntry } from '../../engine/transfer/transferPlan';
import type { Squad, SquadMember } from '../../types/squad';

type SectionTitleKey = 'transfers.in' | 'transfers.out' | 'receive.bench';

export type ContentItem = { key: string } & (
  | { type: 'heading'; titleKey: SectionTitleKey; rowCount: number }
  | { type: 'transfer'; entry: PlanEntry }
  | { type: 'substitute'; member: SquadMember }
);

function createTransferItem(entry: PlanEntry): ContentItem {
  return { type: 'transfer', key: `${entry.transfer.direction}/${entry.member.player.id}`, entry };
}

function createSubstituteItem(member: SquadMember): ContentItem {
  return { type: 'substitute', key: `bench/${member.player.id}`, member };
}

function createSection(titleKey: SectionTitleKey, rows: readonly ContentItem[]): ContentItem[] {
  return rows.length === 0
    ? []
    : [{ type: 'heading', key: titleKey, titleKey, rowCount: rows.length }, ...rows];
}

/** Returns the ins, the outs and the bench, each after its heading. An empty section is omitted. */
export function createContentItems(squad: Squad, currency: DisplayCurrency): ContentItem[] {
  const { ins, outs } = getTransferPlan(squad, currency);
  const bench = getBenchMembers(squad).filter(({ status }) => status !== 'outgoing');
  return [
    ...createSection('transfers.in', ins.map(createTransferItem)),
    ...createSection('transfers.out', outs.map(createTransferItem)),
    ...createSection('receive.bench', bench.map(createSubstituteItem)),
  ];
}

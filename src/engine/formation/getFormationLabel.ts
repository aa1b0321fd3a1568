import { BACK_LINE_MIN_Y } from '../../data/formations';
import { getRoleLabel } from '../../data/roles';
import type { FormationSlot, RoleLabel } from '../../types/formation';
import type { Lineup } from '../../types/squad';
import { getTemplate } from './getTemplate';

const LINE_NAMES = ['defense', 'holding', 'midfield', 'support', 'attack'] as const;
type LineName = (typeof LINE_NAMES)[number];

/** A role with several lines joins that of the nearest central slot, or else the first. */
const LINES_BY_LABEL: Readonly<Record<RoleLabel, readonly LineName[]>> = {
  GK: [],
  LB: ['defense'],
  CB: ['defense'],
  RB: ['defense'],
  LWB: ['midfield', 'holding'],
  RWB: ['midfield', 'holding'],
  DM: ['holding'],
  CM: ['midfield'],
  LM: ['midfield', 'holding', 'support'],
  RM: ['midfield', 'holding', 'support'],
  AM: ['support'],
  LW: ['attack', 'support'],
  RW: ['attack', 'support'],
  SS: ['support'],
  ST: ['attack'],
};

function listPossibleLines({ role, y }: FormationSlot): readonly LineName[] {
  const isInBackLine = (role === 'LWB' || role === 'RWB') && y >= BACK_LINE_MIN_Y;
  return isInBackLine ? ['defense'] : LINES_BY_LABEL[getRoleLabel(role)];
}

function findLine(slot: FormationSlot, slots: readonly FormationSlot[]): LineName | undefined {
  const possibleLines = listPossibleLines(slot);
  const [nearestSlot = slot] = slots
    .filter((other) => {
      const [line, ...otherLines] = listPossibleLines(other);
      return line !== undefined && otherLines.length === 0 && possibleLines.includes(line);
    })
    .sort((first, second) => Math.abs(first.y - slot.y) - Math.abs(second.y - slot.y));
  return listPossibleLines(nearestSlot)[0];
}

/** Joins the sizes of the occupied lines, from the defense to the attack. */
function formatLineSizes(slots: readonly FormationSlot[]): string {
  const slotLines = slots.map((slot) => findLine(slot, slots));
  return LINE_NAMES.map((line) => slotLines.filter((slotLine) => slotLine === line).length)
    .filter((size) => size > 0)
    .join('-');
}

/** False once a slot differs from the template that it came from. */
export function hasTemplateShape({
  formationId,
  slots,
}: Pick<Lineup, 'formationId' | 'slots'>): boolean {
  const templateSlots = getTemplate(formationId).slots;
  return (
    slots.length === templateSlots.length &&
    templateSlots.every(({ role, x, y }, index) => {
      const slot = slots[index];
      return slot?.role === role && slot.x === x && slot.y === y;
    })
  );
}

/** Returns the template's label until a slot changes line, and then the sizes of the lines. */
export function getFormationLabel(lineup: Pick<Lineup, 'formationId' | 'slots'>): string {
  const template = getTemplate(lineup.formationId);
  if (hasTemplateShape(lineup)) {
    return template.label;
  }
  const lineSizes = formatLineSizes(lineup.slots);
  return lineSizes === formatLineSizes(template.slots) ? template.label : lineSizes;
}

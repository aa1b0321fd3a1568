import { ELEVEN_A_SIDE_FORMATIONS } from '../elevenASideFormations';
import { FORMATIONS, getBackLineSize, getFormation } from '../formations';

const MIN_GAP_X = 0.19;
const MIN_GAP_Y = 0.16;
const TOLERANCE = 1e-9;

it('offers at least 40 formations', () => {
  expect(FORMATIONS.length).toBeGreaterThanOrEqual(40);
});

it('gives every formation a distinct label', () => {
  expect(new Set(FORMATIONS.map(({ label }) => label)).size).toBe(FORMATIONS.length);
});

it.each([5, 6, 7, 8, 9])('offers at least three formations for %i a side', (size) => {
  expect(FORMATIONS.filter(({ slots }) => slots.length === size).length).toBeGreaterThanOrEqual(3);
});

it('has as many outfield slots as the sum of the label', () => {
  for (const { label, slots } of FORMATIONS) {
    expect(slots).toHaveLength(label.split('-').reduce((sum, count) => sum + Number(count), 1));
  }
});

it('gives every formation distinct roles', () => {
  for (const { slots } of FORMATIONS) {
    expect(new Set(slots.map(({ role }) => role)).size).toBe(slots.length);
  }
});

it('has the goalkeeper at index 0 of every formation', () => {
  for (const { slots } of FORMATIONS) {
    expect(slots[0]?.role).toBe('GK');
  }
});

it('keeps every slot inside the pitch margins', () => {
  const slots = FORMATIONS.flatMap((formation) => formation.slots);

  expect(slots.filter(({ x, y }) => x < 0.1 || x > 0.9 || y < 0.08 || y > 0.92)).toEqual([]);
});

it('keeps MIN_GAP_X or MIN_GAP_Y between any two slots', () => {
  const overlaps = FORMATIONS.flatMap(({ id, slots }) =>
    slots.flatMap((first, index) =>
      slots
        .slice(index + 1)
        .filter((second) => Math.abs(first.x - second.x) < MIN_GAP_X - TOLERANCE)
        .filter((second) => Math.abs(first.y - second.y) < MIN_GAP_Y - TOLERANCE)
        .map((second) => `${id}: ${first.role} and ${second.role}`),
    ),
  );

  expect(overlaps).toEqual([]);
});

it('has at most five outfield rows in any formation', () => {
  expect(FORMATIONS.filter(({ label }) => label.split('-').length > 5)).toEqual([]);
});

it('puts left-sided roles on the left and right-sided roles on the right', () => {
  for (const { role, x } of FORMATIONS.flatMap((formation) => formation.slots)) {
    expect(x < 0.5).toBe(role.startsWith('L'));
    expect(x > 0.5).toBe(role.startsWith('R'));
  }
});

it('derives a back-line size that agrees with the label', () => {
  for (const formation of ELEVEN_A_SIDE_FORMATIONS) {
    const [firstCount = 0, secondCount = 0] = formation.label.split('-').map(Number);
    const expectedSize = firstCount === 1 ? firstCount + secondCount : firstCount;

    expect([formation.id, getBackLineSize(formation)]).toEqual([formation.id, expectedSize]);
  }
});

it.each([
  ['4-3-3', 'GK LB LCB RCB RB DM LCM RCM LW ST RW'],
  ['4-2-3-1', 'GK LB LCB RCB RB LDM RDM LW AM RW ST'],
  ['4-4-2', 'GK LB LCB RCB RB LM LCM RCM RM LST RST'],
  ['4-1-4-1', 'GK LB LCB RCB RB DM LM LCM RCM RM ST'],
  ['3-5-2', 'GK LCB CB RCB LWB LCM DM RCM RWB LST RST'],
  ['3-4-3', 'GK LCB CB RCB LM LCM RCM RM LW ST RW'],
  ['3-4-2-1', 'GK LCB CB RCB LWB LCM RCM RWB LAM RAM ST'],
  ['5-3-2', 'GK LWB LCB CB RCB RWB LCM CM RCM LST RST'],
  ['5-4-1', 'GK LWB LCB CB RCB RWB LM LCM RCM RM ST'],
])('gives %s the roles that club line-ups refer to', (formationId, expectedRoles) => {
  expect(
    getFormation(formationId)
      .slots.map(({ role }) => role)
      .join(' '),
  ).toBe(expectedRoles);
});

it('names an unknown formation id in the error', () => {
  expect(() => getFormation('9-9-9')).toThrow('9-9-9');
});

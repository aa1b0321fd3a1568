import { buildPlayer, buildSquad } from '../../../../test/builders';
import { getDisplayNames } from '../displayNames';
import { setMemberShirtName } from '../memberEdits';

const squad = buildSquad({
  bench: [
    buildPlayer({ id: 'baris', name: 'Barış Yılmaz', shortName: 'Yılmaz' }),
    buildPlayer({ id: 'arda', name: 'Arda Güler', shortName: 'Güler' }),
  ],
});

it('displays the shirt name with its whitespace collapsed', () => {
  const updatedSquad = setMemberShirtName(squad, 'baris', ' Barış \n Alper ');

  expect(getDisplayNames(updatedSquad, 'en').baris).toBe('Barış Alper');
});

it('restores the short name for blank text', () => {
  const updatedSquad = setMemberShirtName(setMemberShirtName(squad, 'baris', 'BAY'), 'baris', ' ');

  expect(getDisplayNames(updatedSquad, 'en').baris).toBe('Yılmaz');
});

it("adds an initial to a short name that equals another member's shirt name", () => {
  const updatedSquad = setMemberShirtName(squad, 'arda', 'Yılmaz');

  expect(getDisplayNames(updatedSquad, 'en')).toEqual({ arda: 'Yılmaz', baris: 'B. Yılmaz' });
});

it('rejects a name of 25 code points', () => {
  expect(() => setMemberShirtName(squad, 'arda', 'a'.repeat(25))).toThrow(RangeError);
});

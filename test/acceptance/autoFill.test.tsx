import { getStarters } from '../../src/engine/squad/selectors';
import { buildSquad } from '../builders';
import { openEditor } from '../editorActions';
import { pressControl, renderApp } from '../renderApp';

it('acceptance check 8: auto-filling a club offline from the cached database fills 11 slots', async () => {
  const squad = buildSquad();
  const app = await renderApp({ squads: [squad], device: { isOffline: true } });
  await openEditor(squad.name);

  await pressControl('Auto-fill');
  await pressControl(/^Süper Lig,/);
  await pressControl(/^Galatasaray,/);
  await pressControl('Replace current');

  const [storedSquad] = await app.loadStoredSquads();
  expect(getStarters(storedSquad).map(({ player }) => player.clubName)).toEqual(
    Array(11).fill('Galatasaray'),
  );
});

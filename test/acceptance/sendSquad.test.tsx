import { act, screen, waitFor } from '@testing-library/react-native';

import { encodeSquad } from '../../src/engine/share/squadCode';
import { getMembers } from '../../src/engine/squad/selectors';
import { buildPlayer, buildSquad } from '../builders';
import { openEditor } from '../editorActions';
import { buildSquadWithTransfers } from '../fixtures/squadWithTransfers';
import { SAKA } from '../fixtures/sampleData';
import { typeText } from '../pickerActions';
import { pressControl, renderApp } from '../renderApp';
import { buildClubSquad } from '../seedDatabase';
import { normalizeSquad } from '../squadCodes';

type App = Awaited<ReturnType<typeof renderApp>>;

const WITHOUT_DATABASE = { hasDatabase: false, device: { isOffline: true } };
const DAVE = buildPlayer({ id: 'dave', source: 'custom', name: 'Dave Smith' });
const ROVERS = buildSquad({ name: 'Rovers', starters: [DAVE], bench: [SAKA], captainId: DAVE.id });
const STORED_SQUADS = ['First', 'Second', 'Third'].map((name) => buildSquad({ id: name, name }));

async function sendFromCard(squadName: string) {
  await pressControl(`Options for ${squadName}`);
  await pressControl('Send to a friend');
  await pressControl('Send message');
}

async function getSentMessage({ fakes }: App): Promise<string> {
  await waitFor(() => expect(fakes.shareText).toHaveBeenCalledTimes(1));
  return fakes.shareText.mock.calls[0][0];
}

async function openMessage(text: string) {
  await pressControl('Paste a list or a squad');
  await typeText('Names or a squad code', text);
  await pressControl('Open the squad');
}

async function importMessage(text: string) {
  await openMessage(text);
  await pressControl('Add to my squads');
}

function listCustomPlayerIds({ services }: App) {
  return services.sqlDatabase.selectRows("SELECT id FROM players WHERE source = 'custom'");
}

it('opens a transfer plan identically in an installation that has no database', async () => {
  const sender = await renderApp({ squads: [buildSquadWithTransfers()] });
  const [sentSquad] = await sender.loadStoredSquads();
  await sendFromCard(sentSquad.name);
  const message = await getSentMessage(sender);
  screen.unmount();
  const receiver = await renderApp(WITHOUT_DATABASE);

  await importMessage(message);

  const receivedSquads = await receiver.loadStoredSquads();
  expect(receivedSquads.map(normalizeSquad)).toEqual([normalizeSquad(sentSquad)]);
});

describe('sending', () => {
  it('puts the readable line-up and an instruction above the code', async () => {
    const app = await renderApp({ squads: [ROVERS] });

    await sendFromCard('Rovers');

    expect((await getSentMessage(app)).split('\n\n')).toEqual([
      'Rovers · 4-3-3',
      'GK: Dave Smith (c)',
      'Subs: Saka',
      expect.stringContaining('paste it into the Squadsheet app'),
      expect.stringMatching(/^SQUAD1CODE[A-Za-z0-9]+ENDOFCODE$/),
    ]);
  });

  it("says what the message discloses when it is opened from the editor's Share", async () => {
    await renderApp({ squads: [ROVERS] });
    await openEditor('Rovers');
    await pressControl('Share');

    await pressControl('Send to a friend');

    expect(await screen.findByText(/names and birth dates/)).toBeOnTheScreen();
  });

  it('returns to the delete dialog after sending from it', async () => {
    await renderApp({ squads: [ROVERS] });
    await pressControl('Options for Rovers');
    await pressControl('Delete');
    await pressControl('Send its code first');

    await pressControl('Send message');

    expect(await screen.findByText(/delete this squad/i)).toBeOnTheScreen();
  });

  it('reports a share sheet that fails to open', async () => {
    const { fakes } = await renderApp({ squads: [ROVERS] });
    fakes.shareText.mockRejectedValue(new Error('not_available'));

    await sendFromCard('Rovers');

    expect(await screen.findByText(/couldn't be sent/)).toBeOnTheScreen();
  });
});

describe('receiving', () => {
  const code = encodeSquad(ROVERS);

  it('names the cause when a code is truncated', async () => {
    await renderApp();

    await openMessage(code.slice(0, -30));

    expect(await screen.findByText(/is cut short/)).toBeOnTheScreen();
  });

  it('stores nothing during the preview', async () => {
    const app = await renderApp();

    await openMessage(code);
    await screen.findByRole('button', { name: 'Add to my squads' });

    expect(await app.loadStoredSquads()).toEqual([]);
    expect(await listCustomPlayerIds(app)).toEqual([]);
  });

  it('makes no duplicate players on a second import', async () => {
    const app = await renderApp(WITHOUT_DATABASE);
    await importMessage(code);
    await app.relaunch();

    await importMessage(code);

    expect(await app.loadStoredSquads()).toMatchObject([
      { name: 'Rovers' },
      { name: 'Rovers copy' },
    ]);
    expect(await listCustomPlayerIds(app)).toHaveLength(2);
  });

  it('links the players to the database that the next launch downloads', async () => {
    const app = await renderApp(WITHOUT_DATABASE);
    await importMessage(encodeSquad(buildClubSquad('arsenal')));
    await act(async () => app.fakes.device.setState({ isOffline: false }));

    await app.relaunch();

    await waitFor(async () => expect(await listCustomPlayerIds(app)).toEqual([]));
    const [squad] = await app.loadStoredSquads();
    expect(getMembers(squad)).toHaveLength(getMembers(buildClubSquad('arsenal')).length);
  });

  it("compares with one of the user's squads", async () => {
    await renderApp({ squads: [buildClubSquad('galatasaray', { name: 'Mine' })] });
    await openMessage(encodeSquad(buildSquadWithTransfers()));

    await pressControl('Compare with my squad, None');
    await pressControl('Mine', 'radio');

    expect(await screen.findByText(/^in · 3$/i)).toBeOnTheScreen();
    expect(screen.getByText(/^out · 4$/i)).toBeOnTheScreen();
  });

  describe('at the free limit', () => {
    async function chooseReplacedSquad() {
      const app = await renderApp({ squads: STORED_SQUADS });
      await openMessage(code);
      await pressControl('Replace one of my squads');
      await pressControl('Second');
      return app;
    }

    it('replaces only the chosen squad after a confirmation', async () => {
      const app = await chooseReplacedSquad();

      await pressControl('Replace');

      const [first, second, third] = await app.loadStoredSquads();
      expect([first, third]).toEqual([STORED_SQUADS[0], STORED_SQUADS[2]]);
      expect(normalizeSquad(second)).toEqual(normalizeSquad(ROVERS));
    });

    it('changes nothing when the confirmation is cancelled', async () => {
      const app = await chooseReplacedSquad();

      await pressControl('Cancel');

      expect(await app.loadStoredSquads()).toEqual(STORED_SQUADS);
    });
  });
});

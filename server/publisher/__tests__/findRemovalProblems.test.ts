import { createInputDirectory, type FileEdits, PLAYERS_FILE } from '../../__tests__/fixtureFiles';
import { buildSnapshot } from '../buildSnapshot';

/** Builds the fixture with `edits`, after a snapshot of the fixture with `previousEdits`. */
function buildUpdatedSnapshot(previousEdits: FileEdits, edits: FileEdits) {
  const previousSnapshot = buildSnapshot(createInputDirectory(previousEdits));
  return buildSnapshot(createInputDirectory(edits), { previousSnapshot });
}

function createRows(clubId: string, rowCount: number) {
  return Array.from(
    { length: rowCount },
    (_, index) => `${clubId || 'free'}-${index},Ali,Ali,${clubId},MF,TUR,,,,,,,,,,,,\n`,
  ).join('');
}

function appendPlayers(rows: string): FileEdits {
  return { [PLAYERS_FILE]: (text) => text + rows };
}

describe('of 100 players', () => {
  const previousEdits = appendPlayers(createRows('', 87));

  it('accepts the removal of 2', () => {
    expect(
      buildUpdatedSnapshot(previousEdits, appendPlayers(createRows('', 85))).players,
    ).toHaveLength(98);
  });

  it('refuses the removal of 3', () => {
    expect(() => buildUpdatedSnapshot(previousEdits, appendPlayers(createRows('', 84)))).toThrow(
      'players/*.csv: 3 of the 100 players would be removed (free-84, free-85, free-86)',
    );
  });
});

describe('of a club of 16 players', () => {
  const freeAgentRows = createRows('', 300);
  const clubRows = createRows('north', 4);
  const previousEdits = appendPlayers(freeAgentRows + clubRows);

  it('accepts the removal of 3', () => {
    const edits = appendPlayers(freeAgentRows + createRows('north', 1));

    expect(buildUpdatedSnapshot(previousEdits, edits).players).toHaveLength(314);
  });

  it("refuses the removal of 4, at the club's last row", () => {
    expect(() => buildUpdatedSnapshot(previousEdits, appendPlayers(freeAgentRows))).toThrow(
      `${PLAYERS_FILE}, row 13: 4 of the 16 players of north would be removed`,
    );
  });

  it('refuses an emptied club_id in 4 rows', () => {
    const edits = appendPlayers(freeAgentRows + clubRows.replaceAll(',north,', ',,'));

    expect(() => buildUpdatedSnapshot(previousEdits, edits)).toThrow(
      '4 of the 16 players of north',
    );
  });

  it('accepts 4 transfers', () => {
    const edits = appendPlayers(freeAgentRows + clubRows.replaceAll(',north,', ',south,'));

    expect(buildUpdatedSnapshot(previousEdits, edits).players).toHaveLength(317);
  });
});

it('names the row in clubs.csv of a club that has no player left', () => {
  const edits = { [PLAYERS_FILE]: (text: string) => text.replace(/south-striker.*/, '') };

  expect(() => buildUpdatedSnapshot({}, edits)).toThrow(
    'clubs.csv, row 3: 1 of the 1 players of south',
  );
});

it('refuses a truncated rates.csv', () => {
  const edits = { 'rates.csv': (text: string) => text.replace(/IDR.*/, '') };

  expect(() => buildUpdatedSnapshot({}, edits)).toThrow(
    'rates.csv, row 4: 1 of the 4 rates would be removed',
  );
});

describe('of a national team', () => {
  const TEAM_PLAYERS_FILE = 'national_team_players.csv';

  it('refuses the removal of a quarter', () => {
    const edits = { [TEAM_PLAYERS_FILE]: (text: string) => text.replace(/(.*\n){3}$/, '') };

    expect(() => buildUpdatedSnapshot({}, edits)).toThrow(
      `${TEAM_PLAYERS_FILE}, row 10: 3 of the 12 players of turkiye would be removed`,
    );
  });

  it('accepts the replacement of a quarter', () => {
    const edits = {
      ...appendPlayers(createRows('', 3)),
      [TEAM_PLAYERS_FILE]: (text: string) =>
        text.replace('keeper', 'free-0').replace('striker', 'free-1').replace('reserve', 'free-2'),
    };

    expect(buildUpdatedSnapshot({}, edits).nationalTeams[0]?.members).toHaveLength(12);
  });
});

describe('without a previous snapshot', () => {
  function buildFirstSnapshot(edits: FileEdits) {
    return buildSnapshot(createInputDirectory(edits), { previousSnapshot: null });
  }

  it('accepts teams that have a substitute', () => {
    expect(buildFirstSnapshot({}).players).toHaveLength(13);
  });

  it('refuses a club with only starters', () => {
    const edits = {
      [PLAYERS_FILE]: (text: string) => text.replace(/^(reserve,.*),north,/m, '$1,south,'),
    };

    expect(() => buildFirstSnapshot(edits)).toThrow(
      `${PLAYERS_FILE}, row 12: north has only starters`,
    );
  });

  it('refuses a national team with only starters', () => {
    const edits = {
      'national_team_players.csv': (text: string) => text.replace(/turkiye,reserve.*/, ''),
    };

    expect(() => buildFirstSnapshot(edits)).toThrow('turkiye has only starters');
  });

  it("refuses a file that ends before a club's last starter", () => {
    const edits = { [PLAYERS_FILE]: (text: string) => text.replace(/^right-winger,[^]*/m, '') };

    expect(() => buildFirstSnapshot(edits)).toThrow('needs a starter at RW');
  });
});

import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildSquad } from '../../../../test/builders';
import { openEditor, pressSlot } from '../../../../test/editorActions';
import { typeText } from '../../../../test/pickerActions';
import { flushPendingWork, renderApp, type RenderOptions } from '../../../../test/renderApp';
import { createI18n } from '../../../i18n/createI18n';
import type { LanguageCode } from '../../../types/settings';
import { SearchResultList } from '../../../design-system/components/SearchResultList';
import { PLAYER_PAGE_SIZE } from '../../../store/queries/usePlayerPages';

/** Returns a function that types into the search field. */
async function openPicker(language: LanguageCode = 'en', options: RenderOptions = {}) {
  const squad = buildSquad();
  await renderApp({
    squads: [squad],
    deviceLocale: {
      languageCodes: [language],
      regionCode: 'GB',
      currencyCodes: ['EUR'],
      usesMetricSystem: true,
    },
    ...options,
  });
  await openEditor(squad.name);
  await pressSlot('LCM');
  return (text: string) => typeText(createI18n(language).t('players.picker.search'), text);
}

describe.each(['en', 'tr'] as const)('in the language %s', (language) => {
  it.each([
    ['ilkay', /^İlkay Gündoğan,/],
    ['İLKAY', /^İlkay Gündoğan,/],
    ['YILMAZ', / Yılmaz,/],
    ['ode', /^Martin Ødegaard,/],
    ['gueh', /^Marc Guéhi,/],
  ])('the search %s ignores case and accents', async (text, expectedLabel) => {
    const searchPlayers = await openPicker(language);

    await searchPlayers(text);

    expect(await screen.findAllByLabelText(expectedLabel)).not.toHaveLength(0);
  });
});

it.each([
  ['brazil', 'en'],
  ['brezilya', 'tr'],
] as const)('lists only Brazilians for %s in the language %s', async (text, language) => {
  const searchPlayers = await openPicker(language);

  await searchPlayers(text);

  const flags = await screen.findAllByTestId(/^flag-/, { includeHiddenElements: true });
  expect(new Set(flags.map(({ props }) => props.testID))).toEqual(new Set(['flag-BRA']));
});

it('combines a club and a name', async () => {
  const searchPlayers = await openPicker();

  await searchPlayers('arsenal saka');

  expect(await screen.findByLabelText(/, Arsenal,/)).toHaveAccessibleName(/^Bukayo Saka,/);
});

it.each(['"', '%', '*', '-', 'saka OR haaland'])('treats %s as text', async (text) => {
  const searchPlayers = await openPicker();

  await searchPlayers(text);

  expect(await screen.findByText(/no player found/i)).toBeVisible();
});

it('says once that values are estimates, however many sections are listed', async () => {
  const searchPlayers = await openPicker();

  await searchPlayers('kane');

  await screen.findByText(/similar names/i);
  expect(screen.getAllByText('Values are estimates')).toHaveLength(1);
});

it('loads another page at the end of the list', async () => {
  await openPicker();
  await screen.findByText('Values are estimates');
  const getItemCount = () => screen.UNSAFE_getByType(SearchResultList).props.data.length;
  const initialItemCount = getItemCount();

  await act(async () => fireEvent(screen.UNSAFE_getByType(SearchResultList), 'endReached'));
  await flushPendingWork();

  expect(getItemCount()).toBe(initialItemCount + PLAYER_PAGE_SIZE);
});

describe('a slow search', () => {
  async function openPickerWithSlowSearch(slowWord: string) {
    let resolveDelay = () => {};
    const delay = new Promise<void>((resolve) => (resolveDelay = resolve));
    const searchPlayers = await openPicker('en', {
      beforeLaunch: ({ services: { sqlDatabase } }) => {
        const { selectRows } = sqlDatabase;
        sqlDatabase.selectRows = async (sql, parameters) => {
          if (sql.includes(`${slowWord}*`)) {
            await delay;
          }
          return selectRows(sql, parameters);
        };
      },
    });
    async function finishSlowSearch() {
      await act(async () => resolveDelay());
      await flushPendingWork();
    }
    return { searchPlayers, finishSlowSearch };
  }

  it('keeps the previous results visible while it is pending', async () => {
    const { searchPlayers } = await openPickerWithSlowSearch('haaland');
    await searchPlayers('saka');

    await searchPlayers('haaland');

    expect(screen.getByLabelText(/^Bukayo Saka,/)).toBeVisible();
  });

  it('never overwrites the results of a later search', async () => {
    const { searchPlayers, finishSlowSearch } = await openPickerWithSlowSearch('haaland');
    await searchPlayers('haaland');
    await searchPlayers('saka');

    await finishSlowSearch();

    expect(screen.getByLabelText(/^Bukayo Saka,/)).toBeVisible();
    expect(screen.queryByLabelText(/^Erling Haaland,/)).toBeNull();
  });
});

import { buildPlayer, buildSquad } from '../../../test/builders';
import type { LanguageCode } from '../../types/settings';
import { createFormatters } from '../createFormatters';
import { createI18n } from '../createI18n';
import { formatSquadMessage } from '../formatSquadMessage';

const SQUAD = buildSquad({ bench: [buildPlayer({ shortName: 'Vini Jr.' })] });

it.each<[LanguageCode, string]>([
  ['ar', ': \u2068Vini Jr.\u2069'],
  ['en', ': Vini Jr.'],
])('keeps the period at the end of a name in %s', (language, expectedText) => {
  const formatters = createFormatters({ language, units: 'metric', currency: 'EUR', rates: [] });

  expect(formatSquadMessage(SQUAD, createI18n(language).t, formatters)).toContain(expectedText);
});

import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Flag } from '../Flag';
import {
  EmptyState,
  FLAG_WIDTHS,
  ListRow,
  SearchableCodeList,
  useTheme,
} from '../../design-system';
import { normalizeSearchText } from '../../engine/search/normalizeSearchText';
import { findNationCodes, getNationName, listNationCodes } from '../../i18n/nationNames';
import type { NationCode } from '../../types/player';
import type { LanguageCode } from '../../types/settings';

/** Names that start with the text come first, then names that contain it and aliases. */
function searchNations(
  nationCodes: readonly NationCode[],
  text: string,
  language: LanguageCode,
): NationCode[] {
  const phrase = normalizeSearchText(text);
  const getMatchIndex = (code: NationCode): number =>
    normalizeSearchText(getNationName(code, language)).indexOf(phrase);
  return [
    ...new Set([
      ...nationCodes.filter((code) => getMatchIndex(code) === 0),
      ...findNationCodes(text, language),
      ...nationCodes.filter((code) => getMatchIndex(code) > 0),
    ]),
  ];
}

interface NationListProps {
  /** An array makes the rows checkboxes. */
  selection: NationCode | readonly NationCode[] | null;
  /** Listed first in place of the selected nations. */
  firstCodes?: readonly NationCode[];
  onSelect: (nationCode: NationCode) => void;
}

/** Fills a full-height sheet. Until a search is typed, the selected nations are listed first. */
export function NationList({ selection, firstCodes, onSelect }: NationListProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useTheme();
  const selectedCodes = [selection ?? []].flat();
  const [initialCodes] = useState(firstCodes ?? selectedCodes);
  const sortedCodes = useMemo(() => listNationCodes(language), [language]);

  function findCodes(searchText: string): NationCode[] {
    return searchText.trim() === ''
      ? [...new Set([...sortedCodes.filter((code) => initialCodes.includes(code)), ...sortedCodes])]
      : searchNations(sortedCodes, searchText, language);
  }

  return (
    <SearchableCodeList
      searchLabel={t('players.nations.search')}
      findCodes={findCodes}
      renderRow={(code) => (
        <ListRow
          title={getNationName(code, language)}
          leading={<Flag nationCode={code} width={FLAG_WIDTHS.lg} />}
          isSelected={selectedCodes.includes(code)}
          selectionRole={Array.isArray(selection) ? 'checkbox' : 'radio'}
          onPress={() => onSelect(code)}
        />
      )}
      emptyState={
        <EmptyState
          icon="flag"
          title={t('players.nations.noResults')}
          message={t('players.nations.noResultsMessage')}
        />
      }
    />
  );
}

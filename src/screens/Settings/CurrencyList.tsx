import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CURRENCY_CODES } from '../../data/currencies';
import { EmptyState, ListRow, SearchableCodeList } from '../../design-system';
import { normalizeSearchText } from '../../engine/search/normalizeSearchText';
import { useFormatters } from '../../i18n/useFormatters';
import { CodeTag } from './CodeTag';

interface CurrencyListProps {
  selectedCode: string;
  onSelect: (code: string) => void;
}

/** Fills a full-height sheet. The selected currency is listed first. */
export function CurrencyList({ selectedCode, onSelect }: CurrencyListProps): ReactElement {
  const { t } = useTranslation();
  const { getCurrencyName, getCurrencySymbol } = useFormatters();

  function matchesSearch(code: string, searchText: string): boolean {
    const phrase = normalizeSearchText(searchText);
    const matchesName = normalizeSearchText(`${code} ${getCurrencyName(code)}`).includes(phrase);
    // A symbol such as $ normalizes to an empty phrase, which every name would match.
    return getCurrencySymbol(code).includes(searchText.trim()) || (phrase !== '' && matchesName);
  }

  const sortedCodes = [...new Set([selectedCode, ...CURRENCY_CODES])];
  return (
    <SearchableCodeList
      searchLabel={t('settings.currency.search')}
      findCodes={(searchText) => sortedCodes.filter((code) => matchesSearch(code, searchText))}
      renderRow={(code) => (
        <ListRow
          title={getCurrencyName(code)}
          subtitle={code}
          leading={<CodeTag text={getCurrencySymbol(code)} />}
          isSelected={code === selectedCode}
          onPress={() => onSelect(code)}
        />
      )}
      emptyState={
        <EmptyState
          icon="currency"
          title={t('settings.currency.noResults')}
          message={t('settings.currency.noResultsMessage')}
        />
      }
    />
  );
}

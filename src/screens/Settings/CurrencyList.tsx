import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CURRENCY_CODES } from '../../data/currencies';
import { EmptyState, ListRow, SearchField, SPACING } from '../../design-system';
import { normalizeSearchText } from '../../engine/search/normalizeSearchText';
import { useFormatters } from '../../i18n/useFormatters';
import { SearchResultList } from '../shared/SearchResultList';
import { CodeTag } from './CodeTag';

interface CurrencyListProps {
  selectedCode: string;
  onSelect: (code: string) => void;
}

/** Fills a full-height sheet. The selected currency is listed first. */
export function CurrencyList({ selectedCode, onSelect }: CurrencyListProps): ReactElement {
  const { t } = useTranslation();
  const { getCurrencyName, getCurrencySymbol } = useFormatters();
  const [searchText, setSearchText] = useState('');

  function matchesSearch(code: string): boolean {
    const phrase = normalizeSearchText(searchText);
    const matchesName = normalizeSearchText(`${code} ${getCurrencyName(code)}`).includes(phrase);
    // A symbol such as $ normalizes to an empty phrase, which every name would match.
    return getCurrencySymbol(code).includes(searchText.trim()) || (phrase !== '' && matchesName);
  }

  const listedCodes = [...new Set([selectedCode, ...CURRENCY_CODES])].filter(matchesSearch);
  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={t('settings.currency.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      {listedCodes.length === 0 ? (
        <EmptyState
          icon="currency"
          title={t('settings.currency.noResults')}
          message={t('settings.currency.noResultsMessage')}
        />
      ) : (
        <SearchResultList
          searchKey={searchText}
          data={listedCodes}
          keyExtractor={(code) => code}
          renderItem={({ item: code }) => (
            <ListRow
              title={getCurrencyName(code)}
              subtitle={code}
              leading={<CodeTag text={getCurrencySymbol(code)} />}
              isSelected={code === selectedCode}
              onPress={() => onSelect(code)}
            />
          )}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});

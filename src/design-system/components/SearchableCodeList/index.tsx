import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../tokens/dimensions';
import { SearchField } from '../Field/SearchField';
import { SearchResultList } from '../SearchResultList';

interface SearchableCodeListProps {
  searchLabel: string;
  /** Returns the codes to list, in order. searchText is empty until the user types. */
  findCodes: (searchText: string) => readonly string[];
  renderRow: (code: string) => ReactElement | null;
  emptyState: ReactElement;
}

/** A search field above its results, for a full-height sheet. */
export function SearchableCodeList({
  searchLabel,
  findCodes,
  renderRow,
  emptyState,
}: SearchableCodeListProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const codes = findCodes(searchText);
  return (
    <>
      <View style={styles.search}>
        <SearchField label={searchLabel} value={searchText} onChangeText={setSearchText} />
      </View>
      {codes.length === 0 ? (
        emptyState
      ) : (
        <SearchResultList
          searchKey={searchText}
          data={codes}
          keyExtractor={(code) => code}
          renderItem={({ item }) => renderRow(item)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});

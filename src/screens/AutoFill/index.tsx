import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen, SearchField, SPACING } from '../../design-system';
import { usePlayerDatabaseStore } from '../../store/StoreProvider';
import { MissingDatabase } from '../../features/MissingDatabase';
import type { ScreenProps } from '../../features/Routing/useAppNavigation';
import { ScreenHeader } from '../../features/Routing/ScreenHeader';
import { CatalogResults } from './CatalogResults';

export function AutoFillScreen({ route }: ScreenProps<'AutoFill'>): ReactElement {
  const { t } = useTranslation();
  const hasDatabase = usePlayerDatabaseStore((state) => state.dbMeta !== null);
  const [searchText, setSearchText] = useState('');
  return (
    <Screen header={<ScreenHeader title={t('autoFill.title')} />}>
      {hasDatabase ? (
        <>
          <View style={styles.search}>
            <SearchField
              label={t('autoFill.search')}
              value={searchText}
              onChangeText={setSearchText}
            />
          </View>
          <CatalogResults
            squadId={route.params.squadId}
            searchText={searchText.trim()}
            onClearSearch={() => setSearchText('')}
          />
        </>
      ) : (
        <MissingDatabase layout="screen" />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import {
  BottomSheet,
  DirectionView,
  Divider,
  ListRow,
  Screen,
  SPACING,
  Text,
} from '../../design-system';
import { ScreenHeader } from '../../features/Routing/ScreenHeader';
import type { LicenseEntry } from './licenseCatalog';
// Metro inlines named imports, so this JSON is evaluated only when the screen first renders.
import { entries, paragraphs } from './licenses.generated.json';

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  const [openEntry, setOpenEntry] = useState<LicenseEntry | null>(null);
  return (
    <Screen header={<ScreenHeader title={t('settings.licenses.title')} />}>
      <FlatList
        data={entries}
        keyExtractor={(entry) => entry.name}
        renderItem={({ item: entry }) => (
          <ListRow
            title={entry.name}
            subtitle={entry.licenseId}
            hasChevron
            onPress={() => setOpenEntry(entry)}
          />
        )}
        initialNumToRender={16}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <Text color="textSubtle" style={styles.summary}>
            {t('settings.licenses.summary')}
          </Text>
        }
        contentContainerStyle={styles.list}
      />
      <BottomSheet
        isVisible={openEntry !== null}
        title={openEntry?.name ?? ''}
        keepsTitleCase
        onClose={() => setOpenEntry(null)}
      >
        <DirectionView direction="ltr" style={styles.licenseText}>
          {openEntry?.paragraphIndexes.map((paragraphIndex, orderIndex) => (
            <Text key={orderIndex} variant="caption">
              {paragraphs[paragraphIndex]}
            </Text>
          ))}
        </DirectionView>
      </BottomSheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: SPACING.lg },
  summary: { marginBottom: SPACING.sm },
  licenseText: { gap: SPACING.md },
});

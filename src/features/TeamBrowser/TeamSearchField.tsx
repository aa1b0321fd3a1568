import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SearchField, SPACING } from '../../design-system';

interface TeamSearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function TeamSearchField(props: TeamSearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <SearchField {...props} label={t('autoFill.searchTeams')} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});

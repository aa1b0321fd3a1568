import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NationField } from '../../components/NationField';
import { SectionHeader, SegmentedControl, SPACING } from '../../design-system';
import { filterRows } from '../../engine/import/reviewRows';
import type { ListReview } from './useListReview';

export function AdditionalOptions({ review }: { review: ListReview }): ReactElement {
  const { t } = useTranslation();
  const { rows, options, changeOptions } = review;
  return (
    <View style={styles.options}>
      <SectionHeader title={t('paste.review.fill')} />
      <SegmentedControl
        label={t('paste.review.fill')}
        options={[
          { value: 'role', label: t('paste.review.fillByRole') },
          { value: 'list', label: t('paste.review.fillInOrder') },
        ]}
        value={options.fillOrder}
        onChange={(fillOrder) => changeOptions({ fillOrder })}
      />
      {filterRows(rows, 'new').some(({ entry }) => entry.nationalityCode === null) && (
        <NationField
          label={t('paste.review.newNationality')}
          value={options.nationalityCode}
          onChange={(nationalityCode) => changeOptions({ nationalityCode })}
          removal={{
            label: t('common.clear'),
            onPress: () => changeOptions({ nationalityCode: null }),
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.md, paddingTop: SPACING.lg },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScrollRow, SelectableChip, SPACING } from '../../design-system';
import { hasTransfers } from '../../engine/transfer/selectors';
import { IMAGE_KINDS, type ImageKind } from '../../types/image';
import type { Squad } from '../../types/squad';

interface KindPickerProps {
  squad: Squad;
  /**
   * The kind that the composer opened with. It is listed first, so that it is initially visible.
   */
  initialKind: ImageKind;
  value: ImageKind;
  onChange: (kind: ImageKind) => void;
}

export function KindPicker({ squad, initialKind, value, onChange }: KindPickerProps): ReactElement {
  const { t } = useTranslation();
  const otherKinds = IMAGE_KINDS.filter(
    (kind) =>
      kind !== initialKind &&
      kind !== 'comparison' &&
      (kind !== 'transfers' || hasTransfers(squad)),
  );
  return (
    <View role="radiogroup" aria-label={t('composer.kindLabel')}>
      <ScrollRow gap={SPACING.tight}>
        {[initialKind, ...otherKinds].map((kind) => (
          <SelectableChip
            key={kind}
            role="radio"
            label={t(`composer.kind.${kind}`)}
            isSelected={kind === value}
            onPress={() => onChange(kind)}
          />
        ))}
      </ScrollRow>
    </View>
  );
}

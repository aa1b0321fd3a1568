import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyShirt } from '../../components/Shirt';
import {
  BottomSheet,
  Button,
  Divider,
  Icon,
  ICON_SIZES,
  ListRow,
  SectionHeader,
  SPACING,
  useTheme,
} from '../../design-system';
import type { Squad } from '../../types/squad';
import type { Choice } from './choices';
import { MemberShirt } from './MemberShirt';

export interface ChoiceSheetContent {
  title: string;
  choices: readonly Choice[];
}

interface ChoiceSheetProps {
  squad: Squad;
  /** Null closes the sheet. */
  content: ChoiceSheetContent | null;
  /** Adds a Done button, for choices that leave the sheet open. */
  isMultiSelect?: boolean;
  emptyState?: ReactElement;
  onClose: () => void;
}

const SHIRT_SIZE = 38;

/** A virtualized list of slots and players, since the bench has no size limit. */
export function ChoiceSheet({
  squad,
  content,
  isMultiSelect = false,
  emptyState,
  onClose,
}: ChoiceSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isEmpty = content?.choices.length === 0;

  function renderGraphic({ member, roleLabel }: Choice): ReactElement {
    if (member) {
      return <MemberShirt squad={squad} member={member} size={SHIRT_SIZE} />;
    }
    return roleLabel === undefined ? (
      <View style={styles.icon}>
        <Icon name="bench" size={ICON_SIZES.xl} />
      </View>
    ) : (
      <EmptyShirt size={SHIRT_SIZE} color={colors.text} label={roleLabel} />
    );
  }

  return (
    <BottomSheet
      isFullHeight={!isEmpty}
      title={content?.title ?? ''}
      keepsTitleCase
      isVisible={content !== null}
      footer={isMultiSelect && !isEmpty && <Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      {isEmpty ? (
        emptyState
      ) : (
        <FlashList
          testID="choice-list"
          keyboardShouldPersistTaps="handled"
          data={content?.choices}
          keyExtractor={(choice) => choice.key}
          contentContainerStyle={styles.list}
          renderItem={({ item: choice, index }) => (
            <>
              {choice.section !== content?.choices[index - 1]?.section && (
                <View style={styles.section}>
                  <SectionHeader title={choice.section} />
                </View>
              )}
              <ListRow
                title={choice.title}
                subtitle={choice.subtitle}
                leading={renderGraphic(choice)}
                isSelected={choice.isChecked}
                selectionRole={isMultiSelect ? 'checkbox' : undefined}
                onPress={choice.onPress}
              />
              <Divider />
            </>
          )}
        />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  section: { paddingTop: SPACING.lg },
  icon: { width: SHIRT_SIZE, alignItems: 'center' },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SelectableChip, SPACING, Text } from '../../design-system';
import { joinDetails } from '../../engine/formatting/details';
import { ROLE_LABELS, type RoleLabel } from '../../types/formation';

const OUTFIELD_ROLES = ROLE_LABELS.filter((role) => role !== 'GK');

interface RolesFieldProps {
  /** In the order in which they were selected. */
  value: readonly RoleLabel[];
  onChange: (roles: readonly RoleLabel[]) => void;
}

export function RolesField({ value, onChange }: RolesFieldProps): ReactElement {
  const { t } = useTranslation();

  function toggleRole(role: RoleLabel): void {
    onChange(value.includes(role) ? value.filter((other) => other !== role) : [...value, role]);
  }

  return (
    <View>
      <Text variant="caption" color="textSubtle">
        {joinDetails([t('players.form.roles'), ...value.map((role) => t(`common.role.${role}`))])}
      </Text>
      <View style={styles.chips}>
        {OUTFIELD_ROLES.map((role) => (
          <SelectableChip
            key={role}
            label={t(`common.role.${role}`)}
            accessibilityLabel={t(`common.roleName.${role}`)}
            isSelected={value.includes(role)}
            onPress={() => toggleRole(role)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.tight },
});

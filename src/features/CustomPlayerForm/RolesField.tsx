import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getRolePosition } from '../../data/roles';
import { SelectableChip, SPACING, Text } from '../../design-system';
import { joinDetails } from '../../engine/formatting/details';
import { ROLE_LABELS, type RoleLabel } from '../../types/formation';

const OUTFIELD_POSITIONS = ['DF', 'MF', 'FW'] as const;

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
      {OUTFIELD_POSITIONS.map((position) => (
        <View key={position} style={styles.chips}>
          {ROLE_LABELS.filter((role) => getRolePosition(role) === position).map((role) => (
            <SelectableChip
              key={role}
              label={t(`common.role.${role}`)}
              accessibilityLabel={t(`common.roleName.${role}`)}
              isSelected={value.includes(role)}
              onPress={() => toggleRole(role)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.tight },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StatusIcon } from '../../components/StatusIcon';
import { BottomSheet, Icon, ListRow } from '../../design-system';
import { MEMBER_STATUSES, type MemberStatus } from '../../types/squad';

interface StatusSheetProps {
  isVisible: boolean;
  onSelect: (status: MemberStatus) => void;
  onClose: () => void;
}

const ICON_SIZE = 26;

export function StatusSheet({ isVisible, onSelect, onClose }: StatusSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet title={t('editor.member.setStatus')} isVisible={isVisible} onClose={onClose}>
      <View>
        {MEMBER_STATUSES.map((status) => (
          <ListRow
            key={status}
            title={t(`common.status.${status}`)}
            leading={
              status === 'none' ? (
                <Icon name="radioOn" size={ICON_SIZE} color="primary" />
              ) : (
                <StatusIcon status={status} size={ICON_SIZE} />
              )
            }
            onPress={() => onSelect(status)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

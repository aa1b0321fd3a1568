import { useMutation } from '@tanstack/react-query';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AnnouncedBanner,
  Banner,
  BottomSheet,
  Button,
  Card,
  Icon,
  SPACING,
  Text,
} from '../../design-system';
import { encodeSquad } from '../../engine/share/squadCode';
import { MAX_MEMBER_COUNT } from '../../engine/share/squadDocument';
import { getMemberCount } from '../../engine/squad/selectors';
import { formatSquadMessage } from '../../i18n/formatSquadMessage';
import { useFormatters } from '../../i18n/useFormatters';
import { useServices, useSquadsStore } from '../../store/StoreProvider';
import type { Squad } from '../../types/squad';

interface SendSheetProps {
  /** A loaded squad. Null hides the sheet. */
  squadId: string | null;
  onClose: () => void;
}

/** Shows a squad's message and what it discloses, and passes it to the system's share sheet. */
export function SendSheet({ squadId, onClose }: SendSheetProps): ReactElement {
  const { t } = useTranslation();
  const squad = useSquadsStore((state) =>
    squadId === null ? undefined : state.squadsById[squadId],
  );
  return (
    <BottomSheet
      isVisible={squad !== undefined}
      title={t('send.title')}
      onClose={onClose}
      footer={squad && <SendButton squad={squad} onDone={onClose} />}
    >
      {squad && <MessagePreview squad={squad} />}
    </BottomSheet>
  );
}

function MessagePreview({ squad }: { squad: Squad }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const message = useMemo(() => formatSquadMessage(squad, t, formatters), [squad, t, formatters]);
  return (
    <View style={styles.preview}>
      <Text color="textSubtle">{t('send.intro')}</Text>
      <View style={styles.notice}>
        <Icon name="privacy" color="textSubtle" />
        <Text variant="caption" style={styles.noticeText}>
          {t('send.privacy')}
        </Text>
      </View>
      <Card isRaised={false} contentStyle={styles.message}>
        {/* Each paragraph takes its direction from its own text. */}
        {message.split('\n\n').map((paragraph, index) => (
          <Text key={index} variant="caption">
            {paragraph}
          </Text>
        ))}
      </Card>
    </View>
  );
}

function SendButton({ squad, onDone }: { squad: Squad; onDone: () => void }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { shareSheet } = useServices();
  const { mutate, isPending, isError } = useMutation({
    mutationFn: () =>
      shareSheet.shareText(`${formatSquadMessage(squad, t, formatters)}\n\n${encodeSquad(squad)}`),
  });
  if (getMemberCount(squad) > MAX_MEMBER_COUNT) {
    return <Banner tone="error" title={t('send.tooManyPlayers', { max: MAX_MEMBER_COUNT })} />;
  }
  return (
    <>
      {isError && <AnnouncedBanner tone="error" title={t('send.failed')} />}
      <Button
        label={t('send.action')}
        icon="send"
        isBusy={isPending}
        onPress={() => mutate(undefined, { onSuccess: onDone })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  preview: { gap: SPACING.md },
  notice: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  noticeText: { flex: 1 },
  message: { gap: SPACING.md, padding: SPACING.md },
});

import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button, Screen, Text, TextField, useIsKeyboardVisible } from '../../design-system';
import { MAX_NAME_COUNT, MAX_TEXT_LENGTH, parseTeamList } from '../../engine/import/parseTeamList';
import { hasSquadCode } from '../../engine/share/codeFrame';
import { decodeSquad } from '../../engine/share/squadCode';
import { MAX_MEMBER_COUNT } from '../../engine/share/squadDocument';
import { DiscardGuard } from '../../features/Routing/DiscardGuard';
import { ScreenHeader } from '../../features/Routing/ScreenHeader';
import type { ScreenProps } from '../../features/Routing/useAppNavigation';
import { createNationFinder } from '../../i18n/nationNames';
import { useFormatters } from '../../i18n/useFormatters';

export function PasteScreen({ route, navigation }: ScreenProps<'Paste'>): ReactElement {
  const { squadId, initialText = '' } = route.params;
  const { t } = useTranslation();
  const { formatInteger, language } = useFormatters();
  const isFocused = useIsFocused();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string>();

  function changeText(newText: string): void {
    setText(newText);
    setError(undefined);
  }

  function submitList(): void {
    // On a small phone, the keyboard would cover the error.
    Keyboard.dismiss();
    const list = parseTeamList(text, createNationFinder(language));
    if (list.error === 'tooLong') {
      setError(t('paste.error.tooLong', { max: formatInteger(MAX_TEXT_LENGTH) }));
    } else if (list.error === 'tooManyNames') {
      setError(t('paste.error.tooManyNames', { max: formatInteger(MAX_NAME_COUNT) }));
    } else if (list.entries.length === 0) {
      setError(t(text.trim() === '' ? 'paste.error.empty' : 'paste.error.noNames'));
    } else {
      navigation.navigate('PasteReview', { squadId, list });
    }
  }

  function openSquadCode(): void {
    Keyboard.dismiss();
    const result = decodeSquad(text);
    if ('error' in result) {
      setError(t(`receive.error.${result.error}`, { max: formatInteger(MAX_MEMBER_COUNT) }));
    } else {
      navigation.navigate('ReceivedSquad', { text });
    }
  }

  const footer = hasSquadCode(text) ? (
    <Button label={t('receive.open')} onPress={openSquadCode} />
  ) : (
    <Button label={t('paste.check')} onPress={submitList} />
  );

  return (
    <Screen
      isScrollable
      header={<ScreenHeader title={t('paste.title')} exit="close" />}
      footer={footer}
    >
      <TextField
        multiline
        autoFocus
        label={t('paste.field')}
        placeholder={t('paste.example')}
        autoCapitalize="words"
        value={text}
        error={error}
        onChangeText={changeText}
      />
      {!isKeyboardVisible && <Text color="textSubtle">{t('paste.hint')}</Text>}
      {/* A later screen that has used the text removes this one while it is unfocused. */}
      <DiscardGuard hasChanges={isFocused && text.trim() !== ''} />
    </Screen>
  );
}

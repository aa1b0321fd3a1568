import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlayerRow } from '../../components/PlayerRow';
import { LoadFailedState } from '../../components/QueryContent/LoadFailedState';
import {
  BottomSheet,
  Divider,
  Icon,
  ListRow,
  SearchField,
  SearchResultList,
  SPACING,
  useTheme,
  type IconName,
} from '../../design-system';
import { getAge } from '../../engine/formatting/calendarDate';
import { joinDetails, joinSpokenDetails } from '../../engine/formatting/details';
import { collapseWhitespace } from '../../engine/formatting/text';
import type { ReviewRow, RowChoice } from '../../engine/import/reviewRows';
import { validatePlayerName } from '../../engine/player/customPlayer';
import { findNationCodes } from '../../i18n/nationNames';
import { useFormatters } from '../../i18n/useFormatters';
import { usePlayerPages } from '../../store/queries/usePlayerPages';
import { useToday } from '../../store/useToday';
import type { Player } from '../../types/player';
import { FLAG_WIDTH } from './EntryRow';

/** As wide as a flag, so that an action's title is aligned with the players' names. */
function ActionIcon({ name }: { name: IconName }): ReactElement {
  return (
    <View style={styles.actionIcon}>
      <Icon name={name} />
    </View>
  );
}

interface ChoiceListProps {
  row: ReviewRow;
  onChoose: (choice: RowChoice) => void;
}

function ChoiceList({
  row: { entry, outcome, candidates },
  onChoose,
}: ChoiceListProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useTheme();
  const { getName, getClubName } = useFormatters();
  const today = useToday();
  const [text, setText] = useState(outcome.kind === 'new' ? outcome.name : entry.name);
  const name = collapseWhitespace(text);
  const query = usePlayerPages(
    { text: name, findNationCodes: (phrase) => findNationCodes(phrase, language) },
    language,
  );
  const leadingPlayers = name === entry.name ? candidates : [];
  const otherPlayers = (query.data?.otherMatches ?? [])
    .map(({ player }) => player)
    .filter(({ id }) => leadingPlayers.every((player) => player.id !== id));

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) {
      void query.fetchNextPage();
    }
  }

  function renderPlayer(player: Player): ReactElement {
    const isSelected = outcome.kind === 'found' && outcome.player.id === player.id;
    const details = [
      getClubName(player) ?? t('players.row.custom'),
      player.birthDate !== null && t('players.row.age', { age: getAge(player.birthDate, today) }),
    ];
    return (
      <PlayerRow
        showsRoles
        player={player}
        subtitle={joinDetails(details)}
        label={joinSpokenDetails([
          getName(player),
          ...details,
          isSelected && t('paste.review.found'),
        ])}
        trailing={isSelected && <Icon name="check" color="primary" strokeWidth={3} />}
        onPress={() => onChoose({ kind: 'found', player })}
      />
    );
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('players.picker.search')} value={text} onChangeText={setText} />
      </View>
      <SearchResultList
        searchKey={name}
        data={[...leadingPlayers, ...otherPlayers]}
        keyExtractor={(player) => player.id}
        renderItem={({ item }) => renderPlayer(item)}
        onEndReached={loadNextPage}
        ListHeaderComponent={
          <>
            {validatePlayerName(name) === null && (
              <ListRow
                leading={<ActionIcon name="addPlayer" />}
                title={t('paste.choice.addNew', { name })}
                onPress={() => onChoose({ kind: 'new', name })}
              />
            )}
            <ListRow
              leading={<ActionIcon name="removePlayer" />}
              title={t('paste.choice.skip')}
              onPress={() => onChoose({ kind: 'skipped' })}
            />
            <Divider />
          </>
        }
        ListFooterComponent={
          query.isError ? <LoadFailedState onRetry={() => void query.refetch()} /> : null
        }
      />
    </>
  );
}

interface ChoiceSheetProps {
  /** undefined closes the sheet. */
  row: ReviewRow | undefined;
  onChoose: (choice: RowChoice) => void;
  onClose: () => void;
}

export function ChoiceSheet({ row, onChoose, onClose }: ChoiceSheetProps): ReactElement {
  return (
    <BottomSheet
      isFullHeight
      keepsTitleCase
      isVisible={row !== undefined}
      title={row?.entry.name ?? ''}
      onClose={onClose}
    >
      {row && <ChoiceList key={row.index} row={row} onChoose={onChoose} />}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  actionIcon: { width: FLAG_WIDTH, alignItems: 'center' },
  search: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});

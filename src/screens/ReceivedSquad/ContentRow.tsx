import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlayerRow } from '../../components/PlayerRow';
import { TransferFee } from '../../components/TransferFee';
import { Divider, SectionHeader, SPACING } from '../../design-system';
import { getAge } from '../../engine/formatting/calendarDate';
import { joinDetails, joinSpokenDetails } from '../../engine/formatting/details';
import type { PlanEntry } from '../../engine/transfer/transferPlan';
import { describeNationality } from '../../i18n/describeNationality';
import { describeFee, describeOtherClub } from '../../i18n/transferTexts';
import { useFormatters } from '../../i18n/useFormatters';
import { useToday } from '../../store/useToday';
import type { SquadMember } from '../../types/squad';
import type { ContentItem } from './contentItems';

export function ContentRow({ item }: { item: ContentItem }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const today = useToday();

  function renderTransfer(entry: PlanEntry): ReactElement {
    const { player } = entry.member;
    const otherClub = describeOtherClub(entry, t, formatters);
    return (
      <PlayerRow
        player={player}
        subtitle={otherClub ?? undefined}
        label={joinSpokenDetails([
          formatters.getName(player),
          otherClub,
          describeFee(entry, t, formatters),
        ])}
        trailing={<TransferFee entry={entry} />}
      />
    );
  }

  function renderSubstitute({ player, status }: SquadMember): ReactElement {
    const details = [
      describeNationality(player.nationalityCode, t, formatters),
      player.birthDate !== null && t('players.row.age', { age: getAge(player.birthDate, today) }),
      status !== 'none' && t(`common.status.${status}`),
    ];
    return (
      <PlayerRow
        player={player}
        subtitle={joinDetails(details)}
        label={joinSpokenDetails([formatters.getName(player), ...details])}
      />
    );
  }

  if (item.type === 'heading') {
    return (
      <View style={styles.heading}>
        <SectionHeader title={joinDetails([t(item.titleKey), item.rowCount])} />
      </View>
    );
  }
  return (
    <>
      {item.type === 'transfer' ? renderTransfer(item.entry) : renderSubstitute(item.member)}
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.lg },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, ListRow, SPACING, TextButton } from '../../design-system';
import { joinDetails } from '../../engine/formatting/details';
import { cancelDeparture, unmarkSigning } from '../../engine/transfer/transferEdits';
import { findPlanEntry } from '../../engine/transfer/transferPlan';
import { describeFee, describeOtherClub } from '../../i18n/transferTexts';
import { useFormatters } from '../../i18n/useFormatters';
import { useEditSquad } from '../../store/useSquad';
import { DatabaseMatchOffer } from '../Transfers/DatabaseMatchOffer';
import type { MemberProps } from './sheetProps';

const TRANSFER_CARDS = [
  {
    direction: 'in',
    sheetName: 'signing',
    icon: 'incoming',
    titleKey: 'transfers.newSigning',
    cancelKey: 'transfers.alreadyAtClub',
    cancelTransfer: unmarkSigning,
  },
  {
    direction: 'out',
    sheetName: 'departure',
    icon: 'outgoing',
    titleKey: 'transfers.departure',
    cancelKey: 'transfers.cancelDeparture',
    cancelTransfer: cancelDeparture,
  },
] as const;

/** A card for each of the member's transfers, and the offer to replace a rumoured player. */
export function TransferSection({ squad, member, controller }: MemberProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const editSquad = useEditSquad(squad.id);
  const playerId = member.player.id;
  return (
    <>
      <DatabaseMatchOffer squad={squad} player={member.player} onReplace={controller.closeSheet} />
      {TRANSFER_CARDS.map(({ direction, sheetName, icon, titleKey, cancelKey, cancelTransfer }) => {
        const entry = findPlanEntry(member, direction, formatters.displayCurrency);
        return (
          entry && (
            <Card key={direction} isRaised={false} fill="highlightTint" contentStyle={styles.card}>
              <ListRow
                icon={icon}
                title={t(titleKey)}
                subtitle={joinDetails([
                  describeFee(entry, t, formatters),
                  describeOtherClub(entry, t, formatters),
                ])}
                hasChevron
                onPress={() => controller.runAction(sheetName, playerId)}
              />
              <View style={styles.cancelButton}>
                <TextButton
                  label={t(cancelKey)}
                  color="onHighlightTint"
                  onPress={() => editSquad((latestSquad) => cancelTransfer(latestSquad, playerId))}
                />
              </View>
            </Card>
          )
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.md },
  cancelButton: { alignItems: 'flex-end', marginTop: -SPACING.sm },
});

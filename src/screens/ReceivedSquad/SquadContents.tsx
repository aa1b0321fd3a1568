import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlayerRow } from '../../components/PlayerRow';
import { TransferFee } from '../../components/TransferFee';
import { Divider, SectionHeader, SPACING } from '../../design-system';
import { getAge } from '../../engine/formatting/calendarDate';
import { joinDetails, joinSpokenDetails } from '../../engine/formatting/details';
import { getBenchMembers } from '../../engine/squad/selectors';
import { getTransferPlan, type PlanEntry } from '../../engine/transfer/transferPlan';
import { PreviewPitch } from '../../features/TeamBrowser/PreviewPitch';
import { describeNationality } from '../../i18n/describeNationality';
import { describeFee, describeOtherClub } from '../../i18n/transferTexts';
import { useFormatters } from '../../i18n/useFormatters';
import { useToday } from '../../store/useToday';
import type { Squad, SquadMember } from '../../types/squad';

const PITCH_HEIGHT = 440;

/** The pitch, the transfers and the bench, without controls. */
export function SquadContents({ squad }: { squad: Squad }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const today = useToday();
  const { ins, outs } = getTransferPlan(squad, formatters.displayCurrency);
  const bench = getBenchMembers(squad).filter(({ status }) => status !== 'outgoing');

  function renderTransfer(entry: PlanEntry): ReactElement {
    const { player } = entry.member;
    const otherClub = describeOtherClub(entry, t, formatters);
    return (
      <PlayerRow
        key={player.id}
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
        key={player.id}
        player={player}
        subtitle={joinDetails(details)}
        label={joinSpokenDetails([formatters.getName(player), ...details])}
      />
    );
  }

  const sections = [
    { title: t('transfers.in'), rows: ins.map(renderTransfer) },
    { title: t('transfers.out'), rows: outs.map(renderTransfer) },
    { title: t('receive.bench'), rows: bench.map(renderSubstitute) },
  ].filter(({ rows }) => rows.length > 0);

  return (
    <>
      <View style={styles.pitch}>
        <PreviewPitch squad={squad} />
      </View>
      {sections.map(({ title, rows }) => (
        <View key={title} style={styles.section}>
          <SectionHeader title={joinDetails([title, rows.length])} />
          {rows.map((row) => (
            <Fragment key={row.key}>
              {row}
              <Divider />
            </Fragment>
          ))}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  pitch: { height: PITCH_HEIGHT },
  section: { marginTop: SPACING.sm },
});

import type { TFunction } from 'i18next';

import { getRoleLabel } from '../data/roles';
import { getFormationLabel } from '../engine/formation/getFormationLabel';
import { getTextDirection, isolateLeftToRight, isolateText } from '../engine/formatting/bidi';
import { joinDetails } from '../engine/formatting/details';
import { formatList } from '../engine/formatting/list';
import { getDisplayNames } from '../engine/squad/displayNames';
import { getBenchMembers, isCountedMember } from '../engine/squad/selectors';
import { getTransferPlan, type PlanEntry } from '../engine/transfer/transferPlan';
import type { Squad, SquadMember } from '../types/squad';
import { describeFee } from './transferTexts';
import type { Formatters } from './createFormatters';

/** The readable part of a message: the line-up, the transfers and how to open the code below. */
export function formatSquadMessage(squad: Squad, t: TFunction, formatters: Formatters): string {
  const { language, displayCurrency } = formatters;
  const namesById = getDisplayNames(squad, language);
  const direction = getTextDirection(language);

  /** Isolated in a right-to-left message, where the period of "Arda G." would precede the name. */
  function getName(playerId: string): string {
    const name = namesById[playerId] ?? '';
    return direction === 'rtl' && name.endsWith('.') ? isolateText(name) : name;
  }

  function formatName(playerId: string): string {
    const name = getName(playerId);
    return playerId === squad.captainId ? t('send.message.captain', { name }) : name;
  }

  const formatMember = ({ player }: SquadMember): string => formatName(player.id);
  const formatTransfer = (entry: PlanEntry): string =>
    `${getName(entry.member.player.id)} (${describeFee(entry, t, formatters)})`;

  const formationLabel = isolateLeftToRight(getFormationLabel(squad), direction);
  const starterLines = squad.slots.flatMap(({ role, playerId }) =>
    playerId === null ? [] : `${t(`common.role.${getRoleLabel(role)}`)}: ${formatName(playerId)}`,
  );
  const bench = getBenchMembers(squad);
  const { ins, outs } = getTransferPlan(squad, displayCurrency);
  const lists = [
    ['send.message.subs', bench.filter(isCountedMember).map(formatMember)],
    [
      'send.message.outOfSquad',
      bench.filter(({ status }) => status === 'outOfSquad').map(formatMember),
    ],
    ['send.message.ins', ins.map(formatTransfer)],
    ['send.message.outs', outs.map(formatTransfer)],
  ] as const;
  const paragraphs = [
    joinDetails([squad.name, formationLabel]),
    starterLines.join('\n'),
    ...lists.map(([key, names]) =>
      names.length > 0 ? t(key, { names: formatList(names, language) }) : '',
    ),
    t('send.message.howToOpen'),
  ];
  return paragraphs.filter((paragraph) => paragraph !== '').join('\n\n');
}

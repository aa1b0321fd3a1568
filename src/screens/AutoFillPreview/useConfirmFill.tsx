import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog, useTheme } from '../../design-system';
import { applyLeagueRule, hasRuleConflict } from '../../engine/quota/defaultRule';
import { findTeamPreset } from '../../engine/quota/presets';
import { isClub } from '../../engine/search/searchTeams';
import { useApplyTeamName } from '../../features/TeamBrowser/useApplyTeamName';
import { getPresetName } from '../../i18n/quotaTexts';
import { useFormatters } from '../../i18n/useFormatters';
import type { SquadEdit } from '../../store/squadsStore';
import type { Club, NationalTeam } from '../../types/snapshot';
import type { Squad } from '../../types/squad';
import { useReturnToEditor } from './useReturnToEditor';

interface FillConfirmation {
  /**
   * Applies fillSquad and the team's name, and returns to the editor. Opens ruleDialog first if the
   * squad's rule conflicts with the team's preset.
   */
  startFill: () => void;
  ruleDialog: ReactElement;
}

/** filledSquad is the result of fillSquad as the preview shows it. */
export function useConfirmFill(
  filledSquad: Squad,
  fillSquad: SquadEdit,
  team: Club | NationalTeam,
): FillConfirmation {
  const { t } = useTranslation();
  const { language } = useTheme();
  const { getTeamName } = useFormatters();
  const applyTeamName = useApplyTeamName();
  const returnToEditor = useReturnToEditor(filledSquad.id);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const preset = findTeamPreset(filledSquad.sourceTeam);
  const isChoiceNeeded = filledSquad.sourceTeam?.id === team.id && hasRuleConflict(filledSquad);

  function finishFill(edit: SquadEdit): void {
    setIsDialogOpen(false);
    returnToEditor((squad) => applyTeamName(edit(squad), team));
  }

  function getMessage(): string {
    const club = getTeamName(team);
    if (preset) {
      return t('autoFill.rule.message', { club, preset: getPresetName(preset, t, language) });
    }
    return isClub(team)
      ? t('autoFill.rule.messageWithoutPreset', { club })
      : t('autoFill.rule.messageForNationalTeam');
  }

  return {
    startFill: () => (isChoiceNeeded ? setIsDialogOpen(true) : finishFill(fillSquad)),
    ruleDialog: (
      <Dialog
        isVisible={isDialogOpen}
        title={t('autoFill.rule.title')}
        message={getMessage()}
        confirmLabel={t(preset ? 'autoFill.rule.use' : 'autoFill.rule.remove')}
        cancelLabel={t('autoFill.rule.keep')}
        onConfirm={() => finishFill((squad) => applyLeagueRule(fillSquad(squad)))}
        onCancel={() => finishFill(fillSquad)}
        onDismiss={() => setIsDialogOpen(false)}
      />
    ),
  };
}

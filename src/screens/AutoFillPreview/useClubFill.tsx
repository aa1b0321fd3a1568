import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog, useTheme } from '../../design-system';
import { applyLeagueRule, hasRuleConflict } from '../../engine/quota/defaultRule';
import { findTeamPreset } from '../../engine/quota/presets';
import { getPresetName } from '../../i18n/quotaTexts';
import { useFormatters } from '../../i18n/useFormatters';
import type { SquadEdit } from '../../store/squadsStore';
import type { Club } from '../../types/snapshot';
import type { Squad } from '../../types/squad';
import { useReturnToEditor } from './useReturnToEditor';

interface ClubFill {
  /** Applies the edit and returns to the editor, after asking about a rule that the user set. */
  startFill: () => void;
  ruleDialog: ReactElement;
}

/** filledSquad is the result of fillSquad as the preview shows it. */
export function useClubFill(filledSquad: Squad, fillSquad: SquadEdit, club: Club): ClubFill {
  const { t } = useTranslation();
  const { direction } = useTheme();
  const { getName } = useFormatters();
  const returnToEditor = useReturnToEditor(filledSquad.id);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const preset = findTeamPreset(filledSquad.sourceTeam);
  const isChoiceNeeded = filledSquad.sourceTeam?.id === club.id && hasRuleConflict(filledSquad);

  function finishFill(edit: SquadEdit): void {
    setIsDialogOpen(false);
    returnToEditor(edit);
  }

  return {
    startFill: () => (isChoiceNeeded ? setIsDialogOpen(true) : finishFill(fillSquad)),
    ruleDialog: (
      <Dialog
        isVisible={isDialogOpen}
        title={t('autoFill.rule.title')}
        message={
          preset
            ? t('autoFill.rule.message', {
                club: getName(club),
                preset: getPresetName(preset, t, direction),
              })
            : t('autoFill.rule.messageWithoutPreset', { club: getName(club) })
        }
        confirmLabel={t(preset ? 'autoFill.rule.use' : 'autoFill.rule.remove')}
        cancelLabel={t('autoFill.rule.keep')}
        onConfirm={() => finishFill((squad) => applyLeagueRule(fillSquad(squad)))}
        onCancel={() => finishFill(fillSquad)}
        onDismiss={() => setIsDialogOpen(false)}
      />
    ),
  };
}

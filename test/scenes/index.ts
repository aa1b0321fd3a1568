import { appScenes } from './appScenes';
import { autoFillScenes } from './autoFillScenes';
import { badgeScenes } from './badgeScenes';
import { compareScenes } from './compareScenes';
import { composerScenes } from './composerScenes';
import { editorScenes } from './editorScenes';
import { pasteScenes } from './pasteScenes';
import { playersScenes } from './playersScenes';
import { proScenes } from './proScenes';
import { quotaScenes } from './quotaScenes';
import { sendScenes } from './sendScenes';
import { settingsScenes } from './settingsScenes';
import { squadsScenes } from './squadsScenes';
import { transferScenes } from './transferScenes';
import { wholeSquadScenes } from './wholeSquadScenes';

/** Every screen, sheet and state of the app. */
export const SCENES = {
  ...squadsScenes,
  ...editorScenes,
  ...wholeSquadScenes,
  ...playersScenes,
  ...pasteScenes,
  ...sendScenes,
  ...autoFillScenes,
  ...quotaScenes,
  ...transferScenes,
  ...badgeScenes,
  ...composerScenes,
  ...compareScenes,
  ...settingsScenes,
  ...proScenes,
  ...appScenes,
};

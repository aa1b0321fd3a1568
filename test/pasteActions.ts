import { typeText } from './pickerActions';
import { pressControl } from './renderApp';

/** Opens Paste from the Squads header and submits the text. */
export async function pasteList(text: string) {
  await pressControl('Paste a list or a squad');
  await typeText('Names or a squad code', text);
  await pressControl('Check the list');
}

import type { Page } from '@playwright/test';

/** Counts the taps and filled fields that the page receives while runActions runs. */
export async function countActions(page: Page, runActions: () => Promise<void>): Promise<number> {
  const counter = await page.evaluateHandle(() => {
    const state = { actionCount: 0 };
    for (const eventName of ['pointerup', 'input']) {
      addEventListener(eventName, () => state.actionCount++, { capture: true });
    }
    return state;
  });
  await runActions();
  return (await counter.jsonValue()).actionCount;
}

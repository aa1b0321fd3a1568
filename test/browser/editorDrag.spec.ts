import { buildPlayers, buildSquad } from '../builders';
import { expect, getCenter, test, type PreviewApp } from './previewApp';

const squad = buildSquad({ starters: buildPlayers(11), bench: buildPlayers(20, 'substitute') });

async function openEditor(app: PreviewApp) {
  await app.open({ squads: [squad] });
  await app.tapControl(squad.name);
  await app.page.getByTestId('slot-GK').waitFor();
  await app.waitForTapBlocker();
}

function getSlot(app: PreviewApp, role: string) {
  return app.page.getByTestId(`slot-${role}`);
}

function getSubstitute(app: PreviewApp, substituteNumber: number) {
  return app.page.getByTestId(`bench-substitute-${substituteNumber}`);
}

/** Swipes the bench with touch input until its scroll offset is at the maximum. */
async function scrollBenchToEnd(app: PreviewApp, direction: 'ltr' | 'rtl' = 'ltr') {
  const list = app.page.getByTestId('bench-list');
  const { y } = await getCenter(list);
  await expect(async () => {
    await app.dragTo(list, { x: direction === 'ltr' ? 5 : 385, y });
    const remainingWidth = await list.evaluate(
      (element) => element.scrollWidth - element.clientWidth - element.scrollLeft,
    );
    expect(remainingWidth).toBeLessThan(1);
  }).toPass({ intervals: [100] });
}

test('dragging a starter onto another swaps them and opens no sheet', async ({ app }) => {
  await openEditor(app);

  await app.dragTo(getSlot(app, 'LB'), getSlot(app, 'RB'));

  await expect(getSlot(app, 'RB')).toHaveAccessibleName('Right-back, player-2');
  await expect(getSlot(app, 'LB')).toHaveAccessibleName('Left-back, player-5');
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
});

test('a drag with a mouse that returns to its slot opens no sheet', async ({ app }) => {
  await openEditor(app);
  const { x, y } = await getCenter(getSlot(app, 'DM'));

  await app.page.mouse.move(x, y);
  await app.page.mouse.down();
  await app.page.mouse.move(x, y - 60, { steps: 4 });
  await app.page.mouse.move(x, y, { steps: 4 });
  await app.page.mouse.up();

  await expect(app.page.getByTestId('dragged-shirt')).toHaveCSS('opacity', '0');
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
});

test('a tap after a drag opens the player sheet', async ({ app }) => {
  await openEditor(app);
  await app.dragTo(getSlot(app, 'LB'), getSlot(app, 'RB'));

  await getSlot(app, 'GK').tap();

  await expect(app.getControl('player-1', 'heading')).toBeVisible();
});

test('dragging a starter to the bench empties the slot', async ({ app }) => {
  await openEditor(app);

  await app.dragTo(getSlot(app, 'ST'), app.getControl('Add to bench'));

  await expect(getSlot(app, 'ST')).toHaveAccessibleName('Striker, Empty');
  await expect(app.getControl('BENCH · 21', 'heading')).toBeVisible();
});

test('the last of 20 substitutes is dragged to ST with the shirt under the pointer', async ({
  app,
}) => {
  await openEditor(app);
  await scrollBenchToEnd(app);
  const pointerPosition = await getCenter(getSlot(app, 'ST'));

  await app.dragTo(getSubstitute(app, 20), pointerPosition, () =>
    expect
      .poll(() => getCenter(app.page.getByTestId('dragged-shirt')))
      .toEqual({
        x: expect.closeTo(pointerPosition.x, -0.5),
        y: expect.closeTo(pointerPosition.y, -0.5),
      }),
  );

  await expect(app.getControl('substitute-20 at ST', 'heading')).toBeVisible();
});

test('a long press starts a drag of a substitute to RB at a shallow angle', async ({ app }) => {
  await openEditor(app);
  const waitForDragActivation = () =>
    expect(app.page.getByTestId('dragged-shirt')).toHaveCSS('opacity', '1');

  await app.dragTo(getSubstitute(app, 1), getSlot(app, 'RB'), undefined, waitForDragActivation);

  await expect(app.getControl('substitute-1 at RB', 'heading')).toBeVisible();
});

test('a starter dropped on an empty area of the pitch stays under the pointer', async ({ app }) => {
  await openEditor(app);
  const start = await getCenter(getSlot(app, 'LB'));

  await app.dragTo(getSlot(app, 'LB'), { x: start.x, y: start.y - 80 });

  await expect
    .poll(async () => Math.abs((await getCenter(getSlot(app, 'LWB'))).y - (start.y - 80)))
    .toBeLessThan(20);
});

test('a starter dropped on a player of the scrolled bench swaps with that player', async ({
  app,
}) => {
  await openEditor(app);
  await scrollBenchToEnd(app);

  await app.dragTo(getSlot(app, 'LB'), getSubstitute(app, 18));

  await expect(getSlot(app, 'LB')).toHaveAccessibleName('Left-back, substitute-18');
});

test('a drop finds its slot after the save-failure banner has moved the pitch', async ({ app }) => {
  await openEditor(app);
  await app.setDeviceSwitches({ isStorageFull: true });
  await app.dragTo(getSlot(app, 'LB'), getSlot(app, 'RB'));
  await app.page.getByText(app.t('app.saveFailed.title')).waitFor();
  await getSlot(app, 'GK').tap({ trial: true });

  await app.dragTo(getSlot(app, 'GK'), getSlot(app, 'ST'));

  await expect(getSlot(app, 'ST')).toHaveAccessibleName('Striker, player-1');
});

test.describe('in Arabic', () => {
  test.use({ language: 'ar' });

  test('the bench is mirrored and the pitch is not', async ({ app }) => {
    await openEditor(app);

    expect((await getCenter(getSlot(app, 'LB'))).x).toBeLessThan(
      (await getCenter(getSlot(app, 'RB'))).x,
    );
    expect((await getCenter(getSubstitute(app, 2))).x).toBeLessThan(
      (await getCenter(getSubstitute(app, 1))).x,
    );
  });

  test('a starter dropped on a player of the scrolled bench swaps with that player', async ({
    app,
  }) => {
    await openEditor(app);
    await scrollBenchToEnd(app, 'rtl');

    await app.dragTo(getSlot(app, 'LB'), getSubstitute(app, 19));

    await expect(getSlot(app, 'LB')).toHaveAccessibleName(/substitute-19/);
  });

  test('a substitute is dragged to a slot', async ({ app }) => {
    await openEditor(app);

    await app.dragTo(getSubstitute(app, 1), getSlot(app, 'LB'));
    await app.tapControl(app.t('editor.prompt.start'));

    await expect(getSlot(app, 'LB')).toHaveAccessibleName(/substitute-1$/);
  });
});

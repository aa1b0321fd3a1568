import { measureEditorRenders } from '../../../../test/measureEditorRenders';

it('renders nothing while the pointer moves', async () => {
  const { dragRenderCount } = await measureEditorRenders();

  expect(dragRenderCount).toBe(0);
});

it('renders only the two markers that a swap changes', async () => {
  const { swapMarkerNames } = await measureEditorRenders();

  expect(swapMarkerNames.sort()).toEqual(['player-2', 'player-5']);
});

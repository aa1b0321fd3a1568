import { buildSampleSquads } from './sampleSquads';
import type { Scene } from './scene';

export const compareScenes: Record<string, Scene> = {
  async 'compare without a pair'({ app, visitState }) {
    await app.open({ squads: buildSampleSquads().slice(0, 1) });
    await app.tapControl(app.t('squads.compare'));
    await visitState('compare-needs-two');
  },

  async 'compare two squads'({ app, visitState }) {
    const squads = buildSampleSquads();
    await app.open({ squads });
    await app.tapControl(app.t('squads.compare'));
    await visitState('compare-transfers');
    await app.page.getByTestId('lineup-pitch').last().scrollIntoViewIfNeeded();
    await visitState('compare-pitches');
    await app.tapControl(`${app.t('compare.to')}, ${squads[1].name}`);
    await visitState('compare-pick');
  },
};

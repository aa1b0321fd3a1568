import { createTestDatabase } from '../createTestDatabase';
import { seedDatabase } from '../seedDatabase';
import { buildSampleSquads } from './sampleSquads';
import type { Scene } from './scene';

export const appScenes: Record<string, Scene> = {
  async 'app first download'({ app, visitState }) {
    await app.open({ hasDatabase: false, device: { isOffline: true } });
    await visitState('app-offline');
    await app.page.route('**/db/snapshot*', () => undefined);
    await app.setDeviceSwitches({ isOffline: false });
    await app.tapControl(app.t('common.retry'));
    await visitState('app-downloading');
  },

  async 'app failed save'({ app, visitState }) {
    const squads = buildSampleSquads().slice(0, 2);
    await app.open({ squads, device: { isStorageFull: true } });
    await app.tapControl(app.t('squads.actionsFor', { name: squads[0].name }));
    await app.tapControl(app.t('squads.duplicate'));
    await app.page.getByRole('dialog').waitFor({ state: 'detached' });
    await visitState('app-save-failed');
  },

  async 'app unreadable database'({ app, visitState }) {
    await app.open({ databaseBytes: Buffer.from('This file is not a database. '.repeat(100)) });
    await visitState('app-launch-failed');
  },

  async 'app unreadable squad'({ app, visitState }) {
    const squads = buildSampleSquads().slice(0, 2);
    const { sqlDatabase, exportBytes } = await seedDatabase({ squads });
    await sqlDatabase.executeBatch([
      { sql: "UPDATE squads SET budget_json = '{' WHERE id = ?", parameters: [squads[0].id] },
    ]);
    await app.open({ databaseBytes: exportBytes() });
    await app.page.getByText(app.t('squads.unreadable')).waitFor();
    await visitState('app-unreadable-squad');
    await app.tapControl(app.t('squads.compare'));
    await visitState('app-unreadable-squad-compare');
  },

  async 'app newer database'({ app, visitState }) {
    const { sqlDatabase, exportBytes } = await createTestDatabase();
    await sqlDatabase.executeBatch([{ sql: 'PRAGMA user_version = 999' }]);
    await app.open({ databaseBytes: exportBytes() });
    await visitState('app-newer-database');
  },
};

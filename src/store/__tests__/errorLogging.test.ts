import { buildSquad } from '../../../test/builders';
import { createTestServices } from '../../../test/createTestServices';
import { getRealSnapshot, seedDatabase } from '../../../test/seedDatabase';
import { createAppStores } from '../createAppStores';
import { launchApp } from '../launchApp';

const SQUAD = buildSquad();
const ERROR = new Error('I/O error');

it.each([
  {
    operation: 'saveSquad',
    failingCall: ['sqlDatabase', 'executeBatch'],
    run: (stores) => stores.squadsStore.getState().saveSquad(SQUAD.id),
  },
  {
    operation: 'deleteUnusedPhotos',
    failingCall: ['fileStorage', 'listPhotoFileNames'],
    run: (stores) => stores.badgeActions.deleteUnusedPhotos(),
  },
  {
    operation: 'recordExport',
    failingCall: ['keyValueStorage', 'setItem'],
    run: (stores) => stores.exportCounter.recordExport(),
  },
  {
    operation: 'refreshEntitlement',
    failingCall: ['billing', 'getEntitlement'],
    run: (stores) => stores.proStore.getState().refreshEntitlement(),
  },
  {
    operation: 'restorePurchases',
    failingCall: ['billing', 'restore'],
    run: (stores) => stores.proStore.getState().restorePurchases(),
  },
  {
    operation: 'query clubs',
    failingCall: ['sqlDatabase', 'selectRows'],
    run: ({ queryClient, catalogRepository }) =>
      queryClient.prefetchQuery({
        queryKey: ['clubs', 'typed text'],
        queryFn: () => catalogRepository.findClub('arsenal'),
      }),
  },
])('logs the error of $operation', async ({ operation, failingCall, run }) => {
  const { sqlDatabase } = await seedDatabase({ squads: [SQUAD] });
  const { services, fakes } = createTestServices(sqlDatabase, getRealSnapshot());
  const stores = createAppStores(services);
  await launchApp(stores);
  const [serviceName, methodName] = failingCall;
  jest.spyOn(services[serviceName], methodName).mockRejectedValue(ERROR);

  await run(stores);

  expect(fakes.logError).toHaveBeenCalledWith(operation, ERROR);
});

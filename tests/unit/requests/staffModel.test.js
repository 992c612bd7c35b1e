import { createMemoryRequestServer } from '../../support/createMemoryRequestServer.js';
import { runStaffModels } from '../../support/staffModel/runStaffModel.js';

function createServer() {
  const { api, readDocuments, updateDocument } = createMemoryRequestServer();
  return {
    readDocuments,
    staffApis: [api, api],
    respondToOffer: () => updateDocument('request', {}),
    cancelRequest: () => updateDocument('request', { status: 'cancelled' }),
  };
}

test('stores or reports every edit of two staff, despite delays and lost replies', () =>
  runStaffModels(createServer, 150));

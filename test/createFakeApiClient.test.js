import { createFakeApiClient } from './createFakeApiClient';
import { createFakeApiServer } from './createFakeApiServer';
import { defineApiContractTests } from './defineApiContractTests';

const server = createFakeApiServer();

defineApiContractTests({
  test,
  expect,
  createClient: services => createFakeApiClient({ ...services, server }),
});

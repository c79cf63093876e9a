import { waitFor } from '@testing-library/react-native';
import { createTestServices } from '../../test/createTestServices';
import { prepareTransferDirectory } from '../storage/fileTransfer';
import { createAppStore } from './createAppStore';
import { launchApp } from './launch';

it('removes the files of a transfer that was killed', async () => {
  const services = createTestServices();
  const { fileSystem } = services;
  await fileSystem.writeText(`${await prepareTransferDirectory(fileSystem)}/backup.zip`, 'PK');

  await createAppStore(services).dispatch(launchApp());

  await waitFor(async () => expect(await fileSystem.listDirectory('/cache')).toEqual([]));
});

import { v4 as createUuid } from 'uuid';
import { buildSharedRide } from '../src/sharing/buildSharedRide';
import { trimRide } from '../src/sharing/trimRide';
import { buildRouteRide } from './buildRouteRide';

const CORNER = {
  direction: 'left',
  startT: 8000,
  turnInT: 8000,
  apexT: 10000,
  throttleOnT: null,
  endT: 12000,
  maxLeanDeg: 31,
  entrySpeed: 20,
  apexSpeed: 15,
  exitSpeed: 25,
};

/**
 * Uploads a 1.2 km ride at 72 km/h, by default with one left corner 10 s in.
 * @returns {Promise<string>} The share's id.
 */
export async function shareTestRide(
  apiClient,
  recipient,
  { name = 'Valley run', corners = [CORNER] } = {},
) {
  const { series } = buildRouteRide({ lat: 46, lon: 10 }, [
    [0, 0],
    [200, 0],
    [200, 1000],
  ]);
  const ride = { name, startedAt: 1780000000000, firmMount: true, accuracyScore: 90 };
  const sharedRide = buildSharedRide(ride, series, trimRide({ series, corners: [], circles: [] }));
  const upload = { id: createUuid(), recipientIds: [recipient.id], ...sharedRide, corners };
  return (await apiClient.createSharedRide(upload)).id;
}

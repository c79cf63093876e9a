import { createFakeTokenStore } from '../dev/fakes/createFakeTokenStore';
import { writeStoredAccount } from '../src/storage/accountStorage';
import { createFakeApiClient } from './createFakeApiClient';
import { createFakeKeyValueStore } from './createFakeKeyValueStore';

export const TEST_PASSWORD = 'correct horse';

/** Signs the test services up, so that the app launches signed in. Resolves to the account. */
export async function signInTestRider({ apiClient, keyValueStore }, handle = 'rider_one') {
  const account = await apiClient.signUp({ handle, password: TEST_PASSWORD });
  await writeStoredAccount(keyValueStore, account);
  return account;
}

/** Another rider, on another phone, with an account on the same fake server. */
export async function createOtherRider(services, handle) {
  const apiClient = createFakeApiClient({
    server: services.apiClient.server,
    tokenStore: createFakeTokenStore(createFakeKeyValueStore()),
    connectivity: { isOnline: async () => true },
  });
  return { apiClient, account: await apiClient.signUp({ handle, password: TEST_PASSWORD }) };
}

/** As `createOtherRider`, and already a friend of the signed-in rider. */
export async function createFriend(services, handle) {
  const friend = await createOtherRider(services, handle);
  const { id } = await services.apiClient.createFriendship(friend.account.id);
  await friend.apiClient.answerFriendship({ id, state: 'accepted' });
  return friend;
}

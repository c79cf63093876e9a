import { TEST_LOGINS } from './testLogins';

const CONFLICT_STATUS = 409;

/** Resolves to the response body, or to null for a 409. */
async function postJson(url, body, token) {
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });
  const result = await response.json();
  if (response.status === CONFLICT_STATUS) {
    return null;
  }
  if (!response.ok) {
    throw new Error(`POST ${url} answered ${response.status}: ${result.message}`);
  }
  return result;
}

/** Creates the missing test logins through the API. Existing accounts are left as they are. */
export async function seedTestLogins(apiUrl) {
  const [first, second] = await Promise.all(
    TEST_LOGINS.map(login => postJson(`${apiUrl}/auth/signup`, login)),
  );
  if (first && second) {
    // Two crossing requests make an accepted friendship.
    await postJson(`${apiUrl}/friendships`, { toUserId: second.account.id }, first.token);
    await postJson(`${apiUrl}/friendships`, { toUserId: first.account.id }, second.token);
  }
}

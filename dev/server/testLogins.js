const TEST_PASSWORD = 'tornante-dev';

/** Accounts that the development server is seeded with. The first two are friends. */
export const TEST_LOGINS = [
  { handle: 'rider_one', password: TEST_PASSWORD },
  { handle: 'rider_two', password: TEST_PASSWORD },
  { handle: 'rider_three', password: TEST_PASSWORD },
];

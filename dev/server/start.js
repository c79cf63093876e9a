/**
 * Builds and runs the API server with development values. Environment variables override them.
 * With --temporary it uses a new, unseeded database that is dropped on exit.
 */
import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { createDatabaseIfMissing, dropDatabase, replaceDatabaseName } from './database';
import { seedTestLogins } from './seedTestLogins';
import { buildServer, runServer } from './serverProcess';
import { TEST_LOGINS } from './testLogins';

const DEVELOPMENT_VALUES = {
  PORT: '8080',
  DATABASE_URL: 'postgres://postgres@127.0.0.1:5432/tornante_dev',
  JWT_SECRET: 'development-only-secret-of-the-tornante-server',
  CORS_ALLOWED_ORIGINS: 'http://127.0.0.1:8082',
  BCRYPT_COST: '10',
};

// Browser tests create many accounts from one address.
const TEMPORARY_VALUES = { ATTEMPTS_PER_ACCOUNT: '1000', ATTEMPTS_PER_ADDRESS: '100000' };

const DATABASE_URL_HELP =
  'Set DATABASE_URL=postgres://user:password@host:port/tornante_dev, with a user that can create ' +
  'databases and with special characters in the password percent-encoded.';

// An unencoded "/", "?" or "#" ends the authority early, so part of the password is read as the host.
function isValidDatabaseUrl(value) {
  if (!URL.canParse(value)) {
    return false;
  }
  const { pathname, search, hash } = new URL(value);
  return pathname.length > 1 && !`${pathname}${search}${hash}`.includes('@');
}

function buildEnvironment(isTemporary) {
  const environment = {
    ...DEVELOPMENT_VALUES,
    ...(isTemporary && TEMPORARY_VALUES),
    ...process.env,
    // The development secret is public, so the server stays on loopback.
    HOST: '127.0.0.1',
    // runServer reads the address from an info-level entry.
    LOG_LEVEL: 'info',
  };
  if (!isValidDatabaseUrl(environment.DATABASE_URL)) {
    throw new Error(`DATABASE_URL is malformed. ${DATABASE_URL_HELP}`);
  }
  if (isTemporary) {
    const name = `tornante_temporary_${randomBytes(6).toString('hex')}`;
    environment.DATABASE_URL = replaceDatabaseName(environment.DATABASE_URL, name);
  }
  return environment;
}

async function prepareDatabase(databaseUrl) {
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    const { host } = new URL(databaseUrl);
    // pg reports a missing password as a failure of the SASL exchange.
    const reason = error.message.startsWith('SASL') ? 'it needs a password' : error.message;
    throw new Error(
      error.code === 'ECONNREFUSED'
        ? `PostgreSQL is not running at ${host}. Start it, or set DATABASE_URL to another server.`
        : `PostgreSQL at ${host} cannot be used (${reason}). ${DATABASE_URL_HELP}`,
    );
  }
}

async function announceServer(apiUrl, isTemporary) {
  if (!isTemporary) {
    await seedTestLogins(apiUrl);
    const handles = TEST_LOGINS.map(login => login.handle).join(', ');
    console.log(`Test logins: ${handles} (password ${TEST_LOGINS[0].password})`);
  }
  console.log(`Server: ${apiUrl}`);
}

async function startServer(signal) {
  const { values } = parseArgs({ options: { temporary: { type: 'boolean', default: false } } });
  const isTemporary = values.temporary;
  const environment = buildEnvironment(isTemporary);

  await prepareDatabase(environment.DATABASE_URL);
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'tornante-server-'));
  try {
    console.log('Building the server…');
    await runServer(await buildServer(outputDirectory, signal), {
      environment,
      signal,
      onListening: apiUrl => announceServer(apiUrl, isTemporary),
    });
  } finally {
    await rm(outputDirectory, { recursive: true });
    if (isTemporary) {
      await dropDatabase(environment.DATABASE_URL);
    }
  }
}

const stopController = new AbortController();
for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signalName, () => stopController.abort());
}

startServer(stopController.signal).catch(error => {
  if (!stopController.signal.aborted) {
    console.error(`The server is not running. ${error.message}`);
    process.exitCode = 1;
  }
});

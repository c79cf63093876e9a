import pg from 'pg';

const MISSING_DATABASE_CODE = '3D000';
const CONNECTION_TIMEOUT_MS = 5000;

function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function runStatement(databaseUrl, statement) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    // Inside the try: after a missing password the socket stays open and keeps the process alive.
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Returns `databaseUrl` with another database name. */
export function replaceDatabaseName(databaseUrl, name) {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

export async function createDatabaseIfMissing(databaseUrl) {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (error.code !== MISSING_DATABASE_CODE) {
      throw error;
    }
    const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
    await runStatement(replaceDatabaseName(databaseUrl, 'postgres'), `CREATE DATABASE ${name}`);
  }
}

export async function dropDatabase(databaseUrl) {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runStatement(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`,
  );
}

import { Client, escapeIdentifier } from 'pg';

export function withDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.toString();
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function runAsMaintenance(
  databaseUrl: string,
  action: (client: Client) => Promise<unknown>,
): Promise<void> {
  const client = new Client({
    connectionString: withDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 5000,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at DATABASE_URL (${new URL(databaseUrl).host}): ${error.message || error.code}`,
    );
  });
  try {
    await action(client);
  } finally {
    await client.end();
  }
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  return runAsMaintenance(databaseUrl, async (client) => {
    const { rowCount } = await client.query('SELECT 1 FROM pg_database WHERE datname = $1', [name]);
    if (rowCount === 0) await client.query(`CREATE DATABASE ${escapeIdentifier(name)}`);
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  return runAsMaintenance(databaseUrl, (client) =>
    client.query(`DROP DATABASE ${name} WITH (FORCE)`),
  );
}

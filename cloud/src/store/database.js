// Opens SQLite or PostgreSQL and brings it up to date. Only this file knows which it is.
import { closeSync, mkdirSync, openSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { CamelCasePlugin, Kysely, Migrator, PostgresDialect, SqliteDialect } from 'kysely';
import pg from 'pg';
import { isPostgresAddress } from '../settings.js';
import { MIGRATIONS } from './migrations.js';

function postgresDialect(connectionString) {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 8000 });
  // A lost connection fails its query, which is reported. Unheard, it would also end the process.
  const leaveToQuery = () => {};
  pool.on('error', leaveToQuery).on('connect', (client) => client.on('error', leaveToQuery));
  return new PostgresDialect({ pool });
}

function sqliteDialect(file) {
  mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 });
  // Made here, so that only the server's own user can read it.
  closeSync(openSync(file, 'a', 0o600));
  const database = new Sqlite(path.resolve(file));
  database.pragma('journal_mode = WAL');
  // An acknowledged push must survive a power cut, and erased content must leave the file.
  database.pragma('synchronous = FULL');
  database.pragma('secure_delete = ON');
  database.pragma('foreign_keys = ON');
  return new SqliteDialect({ database });
}

export async function openDatabase(location) {
  const dialect = isPostgresAddress(location) ? postgresDialect(location) : sqliteDialect(location);
  const db = new Kysely({ dialect, plugins: [new CamelCasePlugin()] });
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) {
    await db.destroy();
    throw error;
  }
  return db;
}

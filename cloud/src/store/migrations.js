// The schema's history, for both databases. A released migration is never edited: add another.
const required = (column) => column.notNull();
const key = (column) => column.primaryKey();
const owner = (column) => column.notNull().references('accounts.id').onDelete('cascade');

async function firstFormat({ schema }) {
  await schema
    .createTable('accounts')
    .addColumn('id', 'text', key)
    .addColumn('provider', 'text', required)
    .addColumn('display_name', 'text', required)
    .addColumn('created_at', 'text', required)
    .addColumn('last_sync_at', 'text')
    .execute();

  await schema
    .createTable('records')
    .addColumn('account_id', 'text', owner)
    .addColumn('type', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('parent_id', 'text')
    .addColumn('updated_at', 'text', required)
    .addColumn('content', 'text')
    .addColumn('erase_at', 'bigint')
    .addPrimaryKeyConstraint('records_key', ['account_id', 'type', 'id'])
    .execute();

  await schema
    .createTable('sessions')
    .addColumn('refresh_hash', 'text', key)
    .addColumn('session_hash', 'text', (column) => column.notNull().unique())
    .addColumn('account_id', 'text', owner)
    .addColumn('family', 'text', required)
    .addColumn('generation', 'integer', required)
    .addColumn('session_expires_at', 'bigint', required)
    .addColumn('expires_at', 'bigint', required)
    .execute();

  await schema
    .createTable('sign_ins')
    .addColumn('state_hash', 'text', key)
    .addColumn('provider', 'text', required)
    .addColumn('platform', 'text', required)
    .addColumn('app_state', 'text', required)
    .addColumn('challenge', 'text', required)
    .addColumn('returned', 'integer', required)
    .addColumn('ticket_hash', 'text', (column) => column.unique())
    .addColumn('provider_token', 'text')
    .addColumn('expires_at', 'bigint', required)
    .execute();

  for (const [table, column] of [
    ['records', 'erase_at'],
    ['sessions', 'account_id'],
    ['sessions', 'family'],
    ['sessions', 'expires_at'],
  ]) {
    await schema.createIndex(`${table}_by_${column}`).on(table).column(column).execute();
  }
}

export const MIGRATIONS = { '001-first-format': { up: firstFormat } };

// Students' records, keyed by account, type and id.
import {
  DELETED_RECORDS_KEPT_MS,
  erasedRecord,
  keyOf,
  parentOf,
  supersedes,
  toIso,
} from '@cgpa/core';
import { HttpFault, sessionEnded } from '../faults.js';
import { LIMITS } from '../limits.js';

const VERSION_COLUMNS = ['type', 'id', 'updatedAt', 'content'];
const REPLACED_COLUMNS = ['parentId', 'updatedAt', 'content', 'eraseAt'];

const jsonOf = (row) => row.content ?? JSON.stringify(erasedRecord(row));

const rowsOf = (connection, accountId) =>
  connection.selectFrom('records').where('accountId', '=', accountId);

async function heldVersions(transaction, accountId, candidates) {
  const rows = await rowsOf(transaction, accountId)
    .select(VERSION_COLUMNS)
    .where(
      'id',
      'in',
      candidates.map(({ id }) => id),
    )
    .execute();
  return new Map(rows.map((row) => [keyOf(row), JSON.parse(jsonOf(row))]));
}

async function refuseOverQuota(transaction, accountId) {
  const { count } = await rowsOf(transaction, accountId)
    .select(({ fn }) => fn.countAll().as('count'))
    .executeTakeFirstOrThrow();
  if (Number(count) > LIMITS.recordsPerAccount) {
    throw new HttpFault(413, `An account holds at most ${LIMITS.recordsPerAccount} records.`);
  }
}

function belongingTo(db, accountId, profileId) {
  const rows = rowsOf(db, accountId);
  const scaleId = rows.select('parentId').where('type', '=', 'profile').where('id', '=', profileId);
  const termIds = rows.select('id').where('type', '=', 'term').where('parentId', '=', profileId);
  return rows.where((is) =>
    is.or([
      is('type', '=', 'scale').and('id', 'in', scaleId),
      is('type', '=', 'profile').and('id', '=', profileId),
      is('type', '=', 'term').and('parentId', '=', profileId),
      is('type', '=', 'course').and('parentId', 'in', termIds),
    ]),
  );
}

export function recordStore(db, now) {
  const rowFor = (accountId, record) => ({
    accountId,
    type: record.type,
    id: record.id,
    parentId: parentOf(record)?.id ?? null,
    updatedAt: record.updatedAt,
    content: JSON.stringify(record),
    eraseAt: record.deleted ? now() + DELETED_RECORDS_KEPT_MS : null,
  });

  return {
    keepNewest: (accountId, candidates) =>
      db.transaction().execute(async (transaction) => {
        // Writing the account's row first makes its pushes take turns, across servers too.
        const { numUpdatedRows } = await transaction
          .updateTable('accounts')
          .set({ lastSyncAt: toIso(now()) })
          .where('id', '=', accountId)
          .executeTakeFirst();
        if (numUpdatedRows === 0n) throw sessionEnded();
        if (candidates.length === 0) return;

        const held = await heldVersions(transaction, accountId, candidates);
        const winners = candidates.filter((record) => supersedes(record, held.get(keyOf(record))));
        if (winners.length === 0) return;
        await transaction
          .insertInto('records')
          .values(winners.map((record) => rowFor(accountId, record)))
          .onConflict((conflict) =>
            conflict
              .columns(['accountId', 'type', 'id'])
              .doUpdateSet(({ ref }) =>
                Object.fromEntries(
                  REPLACED_COLUMNS.map((column) => [column, ref(`excluded.${column}`)]),
                ),
              ),
          )
          .execute();
        await refuseOverQuota(transaction, accountId);
      }),

    /** Each record as JSON text, which is how it is stored and how it is sent. */
    async asJson(accountId, profileId) {
      const rows = profileId ? belongingTo(db, accountId, profileId) : rowsOf(db, accountId);
      return (await rows.select(VERSION_COLUMNS).execute()).map(jsonOf);
    },

    /** The id and time stay, so a phone that was offline for longer cannot bring a record back. */
    eraseOldDeletions: () =>
      db
        .updateTable('records')
        .set({ content: null, eraseAt: null })
        .where('eraseAt', '<=', now())
        .execute(),
  };
}

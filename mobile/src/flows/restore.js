// Restoring downloads and validates first, then changes the phone in one write.
import { mergeFromCloud, Refusal, replaceFromCloud } from '@cgpa/core';
import { changeShelf } from '../store/records';
import { cloudOf, inAccountsTurn } from './session';

export const holdsProfile = (records) =>
  records.some(({ type, deleted }) => type === 'profile' && !deleted);

export const restoreByMerging = (accountId) =>
  inAccountsTurn(accountId, async () => {
    const records = await cloudOf(accountId).pull();
    if (!holdsProfile(records)) throw new Refusal('The cloud has no backup for this account yet.');
    changeShelf(accountId, (shelf) => mergeFromCloud(shelf, records, Date.now()));
  });

export const restoreByReplacing = (accountId, profileId) =>
  inAccountsTurn(accountId, async () => {
    const records = await cloudOf(accountId).pull(profileId);
    changeShelf(accountId, (shelf) => replaceFromCloud(shelf, profileId, records, Date.now()));
  });

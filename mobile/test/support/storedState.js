// What a phone that holds a student's records has in storage.

export const RECORDS_KEY = 'cgpa.records';

export const storedTextFor = ({ shelf, profileId }) =>
  JSON.stringify({
    version: 1,
    revision: 1,
    history: ['first'],
    state: {
      shelves: { device: shelf },
      accounts: {},
      activeAccountId: null,
      activeProfileId: profileId,
    },
  });

export const coursesIn = (storedText) =>
  Object.values(JSON.parse(storedText).state.shelves)
    .flatMap((shelf) => Object.values(shelf.records))
    .filter((record) => record.type === 'course');

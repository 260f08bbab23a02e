// The storage under zustand's `persist`. Stock storage overwrites saved results with an empty list
// after an early `set`, a read error, corrupt JSON or a version change. This one writes nothing
// until a read has succeeded, and looks at what is stored before every write.
import { takingTurns } from '../turns';
import { combine } from './combine';
import { decode, encode, FORMAT_VERSION, NOTHING_STORED, RECORDS_KEY } from './storedFormat';

const COPY_KEY = `${RECORDS_KEY}.lastGood`;
const NEVER_SEEN = { text: null, revision: 0, state: NOTHING_STORED };

/** `memory` is the store's `getState` and `setState`. `report` takes changes to the storage's health. */
export function guardedStorage(disk, memory, report) {
  const inTurn = takingTurns();
  // What was last read or written. Null forbids writing.
  let seen = null;
  let writeOwed = false;

  const read = (key) =>
    disk.getItem(key).then(
      (text) => (text === null ? { ...NEVER_SEEN, empty: true } : { ...decode(text), text }),
      () => ({ fault: 'unreadable' }),
    );

  async function open() {
    seen = null;
    const found = await read(RECORDS_KEY);
    const copy = found.fault || found.empty ? await read(COPY_KEY) : null;
    const goodCopy = copy?.text && !copy.fault ? copy.state : null;
    // Records that have vanished while their copy has not are damaged, not new.
    const fault = found.fault ?? (goodCopy ? 'damaged' : null);
    if (!fault) seen = found;
    report({ fault, goodCopy, wasEmpty: !fault && found.empty === true, writeFailed: false });
    return { state: seen?.state ?? NOTHING_STORED, version: FORMAT_VERSION };
  }

  async function takeInOutsideWrite(text) {
    const found = decode(text);
    if (found.fault === 'unknownVersion') {
      seen = null;
      report({ fault: found.fault });
    } else if (found.fault) {
      await disk.setItem(`${RECORDS_KEY}.setAside.${Date.now()}`, text);
      seen = { ...seen, text };
      writeOwed = true;
    } else {
      // Without a higher revision the other tab had not seen our write, so what it lacks is not a removal.
      const base = found.revision > seen.revision ? seen.state : NOTHING_STORED;
      seen = { ...found, text };
      memory.setState(combine(base, memory.getState(), found.state), true);
    }
  }

  async function save() {
    if (!seen) return;
    const stored = await disk.getItem(RECORDS_KEY);
    if (stored !== null && stored !== seen.text) await takeInOutsideWrite(stored);
    const state = memory.getState();
    if (!seen || (state === seen.state && !writeOwed)) return;
    writeOwed = true;
    const revision = seen.revision + 1;
    const text = encode(state, revision);
    await disk.setItem(RECORDS_KEY, text);
    seen = { text, revision, state };
    await disk.setItem(COPY_KEY, text);
    writeOwed = false;
  }

  const saveAndReport = () =>
    inTurn(save).then(
      () => report({ writeFailed: false }),
      () => report({ writeFailed: true }),
    );

  return {
    getItem: () => inTurn(open),
    // The state is read when its turn comes, so a burst of changes is one write.
    setItem: saveAndReport,
    /** Carries on from `state` after a fault. Whatever is stored is set aside or joined, never lost. */
    resumeFrom(state) {
      seen = NEVER_SEEN;
      writeOwed = true;
      memory.setState(state, true);
      report({ fault: null, goodCopy: null });
    },
  };
}

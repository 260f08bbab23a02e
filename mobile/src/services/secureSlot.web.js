// A browser has no secure store, so tokens last only as long as the page.
let held = null;

export const readSlot = async () => held;

export async function writeSlot(text) {
  held = text;
}

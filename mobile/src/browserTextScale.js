// A phone enlarges text by itself. See the web twin.
export const BROWSER_TEXT_SCALE = 1;

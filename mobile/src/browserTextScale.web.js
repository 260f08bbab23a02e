// react-native-web writes sizes in pixels, which ignore the browser's font size setting.
const USUAL_ROOT_PIXELS = 16;

export const BROWSER_TEXT_SCALE =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_ROOT_PIXELS;

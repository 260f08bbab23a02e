// The system browser: pages that the student opens, and the trip through a sign-in.
import { RETURN_ROUTE } from '@cgpa/core';
import { maybeCompleteAuthSession, openAuthSessionAsync, openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { RETURN_URL } from './addresses';

// On Android the browser's "dismiss" can arrive just before the link that dismissed it.
const LATE_LINK_MS = Platform.OS === 'android' ? 1000 : 0;

let awaitingLink = null;
let coldStartLink = null;

export const openPage = (url) => openBrowserAsync(url);

export const isReturnLink = (url) => new RegExp(`^(?:[a-z]+:)?/*${RETURN_ROUTE}\\b`, 'i').test(url);

export function deliverReturnLink(url, { coldStart }) {
  if (coldStart) coldStartLink = url;
  else awaitingLink?.(url);
}

/** The link that started the app, if Android closed the app during a sign-in. Given out once. */
export function takeColdStartLink() {
  const link = coldStartLink;
  coldStartLink = null;
  return link;
}

/** Resolves to the address that the browser came back to, or null if the student closed it. */
export async function visitForSignIn(url) {
  const link = new Promise((resolve) => {
    awaitingLink = resolve;
  });
  const result = await openAuthSessionAsync(url, RETURN_URL);
  if (result.type === 'success') return result.url;
  return Promise.race([link, new Promise((resolve) => setTimeout(resolve, LATE_LINK_MS, null))]);
}

/** In the web's sign-in pop-up: hands the address to the window that opened it. */
export const handBackToOpener = () => maybeCompleteAuthSession().type === 'success';

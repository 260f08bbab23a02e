// One value in the keychain or keystore.
import * as SecureStore from 'expo-secure-store';

const KEY = 'cgpa.vault';
const ON_THIS_PHONE_ONLY = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readSlot = () => SecureStore.getItemAsync(KEY);

export const writeSlot = (text) => SecureStore.setItemAsync(KEY, text, ON_THIS_PHONE_ONLY);

// A phone build is told its backend at build time. Without one, everything local still works.
export { PHONE_RETURN_URL as RETURN_URL } from '@cgpa/core';

export const BACKEND_URL = process.env.EXPO_PUBLIC_BACKEND_URL;

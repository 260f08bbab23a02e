// The web build is served by its own backend.
import { RETURN_ROUTE } from '@cgpa/core';

export const BACKEND_URL = window.location.origin;

export const RETURN_URL = `${BACKEND_URL}/${RETURN_ROUTE}`;

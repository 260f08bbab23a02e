// Tokens are random and stored only as hashes, so a copy of the database signs nobody in.
import { createHash, randomBytes } from 'node:crypto';

export const newSecret = () => randomBytes(32).toString('base64url');

export const hashOf = (secret) => createHash('sha256').update(secret).digest('hex');

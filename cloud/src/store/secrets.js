// The server's own tokens are random and stored only as hashes, so a copied database reveals none.
import { createHash, randomBytes } from 'node:crypto';

export const newSecret = () => randomBytes(32).toString('base64url');

export const hashOf = (secret) => createHash('sha256').update(secret).digest('hex');

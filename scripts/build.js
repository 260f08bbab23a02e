// npm run build, and the first half of npm start.
import { installIfNeeded } from './install.js';
import { buildWebIfNeeded } from './webBuild.js';

installIfNeeded();
await buildWebIfNeeded();

// npm run phone: starts Expo for a device. Arguments go to `expo start`.
import { runExpo } from './commands.js';
import { installIfNeeded } from './install.js';

installIfNeeded();
runExpo(['start', ...process.argv.slice(2)]);

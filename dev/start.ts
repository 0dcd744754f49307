import { startExpo } from '../scripts/build/expo';

startExpo(['start']).on('exit', (code) => process.exit(code ?? 0));

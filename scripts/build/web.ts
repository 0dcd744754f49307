/** Builds the desktop companion into dist/web. */
import { runExpo } from './expo';

void runExpo(['export', '--platform', 'web', '--output-dir', 'dist/web']);

/** Bundles the JavaScript for Android and iOS, which catches imports that only the web accepts. */
import { runExpo } from './expo';

// The Hermes compiler ships for x64 Linux, not for Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

void runExpo(['export', '-p', 'android', '-p', 'ios', '--output-dir', 'dist/phones', ...bytecode]);

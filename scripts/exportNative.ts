import { runExpo } from './support/expo';

// Hermes's compiler ships for x64 and for macOS only.
const hasBytecodeCompiler = process.arch === 'x64' || process.platform === 'darwin';

runExpo(`export --platform ios --platform android ${hasBytecodeCompiler ? '' : '--no-bytecode'}`);

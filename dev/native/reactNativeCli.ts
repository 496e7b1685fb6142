import { execFileSync } from 'node:child_process';

/** Runs a `react-native` command and gives its output. Throws if it fails. */
export const reactNative = (...args: string[]) =>
  execFileSync('npx', ['react-native', ...args], { encoding: 'utf8' });

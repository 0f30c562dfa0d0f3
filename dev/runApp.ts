/** `npm run android` and `npm run ios`: installs a debug build that uses the processes of `npm run dev`. */
import { execFileSync } from 'node:child_process';
import { loadEnvironment, LOOPBACK_HOST, ROOT_DIRECTORY } from './environment';

/** Makes `port` on the loopback address of each Android device lead to this computer. */
function reversePort(port: number): void {
  const deviceList = execFileSync('adb', ['devices'], { encoding: 'utf8' });
  for (const [, serial] of deviceList.matchAll(/^(\S+)\tdevice\b/gm)) {
    execFileSync('adb', [
      '-s',
      serial,
      'reverse',
      `tcp:${port}`,
      `tcp:${port}`,
    ]);
  }
}

const [platform, ...options] = process.argv.slice(2);
const { host, apiPort, metroPort } = loadEnvironment();

execFileSync(
  process.execPath,
  [
    'node_modules/react-native/cli.js',
    `run-${platform}`,
    '--no-packager',
    `--port=${metroPort}`,
    ...options,
  ],
  { cwd: ROOT_DIRECTORY, stdio: 'inherit' },
);
if (platform === 'android' && host === LOOPBACK_HOST) {
  reversePort(apiPort);
}

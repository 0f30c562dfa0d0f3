/** `npm run dev`: prepares the bundles and the database, then runs every development process until Ctrl-C. */
import { spawnSync } from 'node:child_process';
import { concurrently } from 'concurrently';
import { checkPortIsFree } from './checkPortIsFree';
import {
  API_COMMAND,
  BUILD_EMBEDDED_COMMAND,
  INBOX_COMMAND,
  PREPARE_DATABASE_COMMAND,
  PREVIEW_COMMAND,
  SERVER_VARIABLES,
  WORKER_COMMAND,
} from './commands';
import {
  loadEnvironment,
  LOOPBACK_HOST,
  ROOT_DIRECTORY,
  type Environment,
} from './environment';

async function checkPorts(environment: Environment): Promise<void> {
  await checkPortIsFree(environment.host, environment.apiPort, 'API_PORT');
  await checkPortIsFree(environment.host, environment.metroPort, 'METRO_PORT');
  await checkPortIsFree(LOOPBACK_HOST, environment.previewPort, 'PREVIEW_PORT');
  await checkPortIsFree(LOOPBACK_HOST, environment.smtpPort, 'SMTP_PORT');
  await checkPortIsFree(LOOPBACK_HOST, environment.inboxPort, 'INBOX_PORT');
}

/** Exits if `command` fails, which has then printed its own message. */
function runPreparationStep(command: string): void {
  const { status } = spawnSync(command, {
    cwd: ROOT_DIRECTORY,
    shell: true,
    stdio: 'inherit',
  });
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

function listProcesses({ host, apiPort, metroPort, hasRedis }: Environment) {
  // Simulators and `adb reverse` reach Metro on the loopback address, whatever the host.
  const metroHost = host === LOOPBACK_HOST ? host : '0.0.0.0';
  const processes = [
    { name: 'api', command: `${API_COMMAND} ${host}:${apiPort}` },
    {
      name: 'metro',
      command: `react-native start --host ${metroHost} --port ${metroPort} --no-interactive`,
    },
    { name: 'preview', command: PREVIEW_COMMAND },
    { name: 'inbox', command: INBOX_COMMAND },
  ];
  if (hasRedis) {
    processes.push({
      name: 'worker',
      command: `${WORKER_COMMAND} --beat --schedule ../build/celerybeat-schedule`,
    });
  }
  return processes.map(item => ({ ...item, env: SERVER_VARIABLES }));
}

function printAddresses({ host, apiPort, previewPort }: Environment): void {
  console.log(`Browser preview: http://${LOOPBACK_HOST}:${previewPort}`);
  console.log(`Server address for the app: http://${host}:${apiPort}`);
}

async function startDevelopment(): Promise<void> {
  const environment = loadEnvironment();
  await checkPorts(environment);
  runPreparationStep(BUILD_EMBEDDED_COMMAND);
  runPreparationStep(PREPARE_DATABASE_COMMAND);

  printAddresses(environment);

  const { result } = concurrently(listProcesses(environment), {
    cwd: ROOT_DIRECTORY,
    killOthersOn: ['failure', 'success'],
    padPrefix: true,
    prefixColors: ['auto'],
  });
  await result.catch(() => {
    process.exitCode = 1;
  });
}

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});

/** The suite's own servers. Their ports, database and files differ from those of `npm run dev`. */
import path from 'node:path';
import {
  API_COMMAND,
  BUILD_EMBEDDED_COMMAND,
  INBOX_COMMAND,
  PREPARE_DATABASE_COMMAND,
  PREVIEW_COMMAND,
  PYTHON_COMMAND,
  SERVER_VARIABLES,
  WORKER_COMMAND,
} from '../../../dev/commands';
import {
  loadEnvironment,
  LOOPBACK_HOST,
  ROOT_DIRECTORY,
} from '../../../dev/environment';

const PORT_OFFSET = 10;
const DROP_DATABASE_COMMAND = `${PYTHON_COMMAND} ../test/e2e/support/drop_database.py`;

const environment = loadEnvironment();
const apiPort = environment.apiPort + PORT_OFFSET;
const previewPort = environment.previewPort + PORT_OFFSET;
const inboxPort = environment.inboxPort + PORT_OFFSET;

const databaseUrl = new URL(environment.databaseUrl);
databaseUrl.pathname += '_e2e';

export const API_URL = `http://${LOOPBACK_HOST}:${apiPort}`;
export const PREVIEW_URL = `http://${LOOPBACK_HOST}:${previewPort}`;
export const INBOX_URL = `http://${LOOPBACK_HOST}:${inboxPort}`;

/** Overrides every variable with which `.env` could point the suite at other data or hosts. */
const variables = {
  ...SERVER_VARIABLES,
  DATABASE_URL: databaseUrl.href,
  // Playwright empties its output directory before each run.
  FILE_STORAGE_DIRECTORY: path.join(ROOT_DIRECTORY, 'build/e2e/results/files'),
  ROWPRESS_HOST: LOOPBACK_HOST,
  API_PORT: String(apiPort),
  PREVIEW_PORT: String(previewPort),
  INBOX_PORT: String(inboxPort),
  PUBLIC_BASE_URL: API_URL,
  HOSTING_BASE_URL: `${API_URL}/s/`,
  SITES_DOMAIN: '',
  SMTP_HOST: LOOPBACK_HOST,
  SMTP_PORT: String(environment.smtpPort + PORT_OFFSET),
  SMTP_USER: '',
  SMTP_USE_TLS: 'false',
  LOG_LEVEL: 'ERROR',
};

const inbox = {
  name: 'inbox',
  command: INBOX_COMMAND,
  url: `${INBOX_URL}/messages`,
};

const preview = {
  name: 'preview',
  command: `${BUILD_EMBEDDED_COMMAND} && ${PREVIEW_COMMAND} --static`,
  url: PREVIEW_URL,
};

const api = {
  name: 'api',
  command: [
    DROP_DATABASE_COMMAND,
    PREPARE_DATABASE_COMMAND,
    `${API_COMMAND} --noreload ${LOOPBACK_HOST}:${apiPort}`,
  ].join(' && '),
  url: `${API_URL}/health`,
};

// Tasks wait in the queue until the worker has started.
const worker = { name: 'worker', command: WORKER_COMMAND };

export const WEB_SERVERS = [
  inbox,
  preview,
  api,
  ...(environment.hasRedis ? [worker] : []),
].map(server => ({
  ...server,
  cwd: ROOT_DIRECTORY,
  env: variables,
  timeout: 180_000,
}));

import { PAGE_TIMEOUT_MS, SandboxClient } from './SandboxClient';

const JOB = { type: 'outline', request: { sql: 'SELECT 1' } };
const TABLE = {
  tableId: 'dishes',
  version: 1,
  dataRevision: 1,
  rows: [['tea', 1, 'Tea']],
};

let commands;
let reload;
let client;

function emitEvent(event) {
  client.handleMessage(JSON.stringify(event));
}

function finishLastJob(response = { result: 'done' }) {
  emitEvent({
    type: 'finished',
    jobId: commands.at(-1).jobId,
    responseJson: JSON.stringify(response),
  });
}

function runJob(options = {}) {
  return client.runJob(JOB, { databaseId: 'shop', ...options });
}

function getCommandTypes() {
  return commands.map(({ type }) => type);
}

beforeEach(() => {
  jest.useFakeTimers();
  commands = [];
  reload = jest.fn();
  client = new SandboxClient({
    postMessage: data => commands.push(JSON.parse(data)),
    reload,
  });
  emitEvent({ type: 'ready' });
});

afterEach(() => jest.useRealTimers());

it('sends one job at a time', () => {
  runJob();
  runJob();
  expect(commands).toHaveLength(1);

  finishLastJob();

  expect(commands).toHaveLength(2);
});

it('rejects with the error and its position', async () => {
  const job = runJob();

  finishLastJob({
    error: { code: 'syntax_error', message: 'Unexpected end.', line: 2 },
  });

  await expect(job).rejects.toMatchObject({
    code: 'syntax_error',
    position: { line: 2 },
  });
});

it.each([
  ['keeps tables within one database', 'shop', ['runJob']],
  [
    'resets the worker for another database',
    'cafe',
    ['reset', 'loadTable', 'runJob'],
  ],
])('%s', (_, databaseId, expectedTypes) => {
  runJob({ tables: [TABLE] });
  finishLastJob();
  commands = [];

  runJob({ databaseId, tables: [TABLE] });

  expect(getCommandTypes()).toEqual(expectedTypes);
});

it('refuses tables above 32 MB without sending them', async () => {
  const table = {
    ...TABLE,
    rows: Array(33).fill(['tea', 1, 'x'.repeat(1024 * 1024)]),
  };

  await expect(runJob({ tables: [table] })).rejects.toThrow('limit of 32 MB');
  expect(commands).toEqual([]);
});

it('cancels a queued job without disturbing the running one', async () => {
  const controller = new AbortController();
  runJob();
  const queuedJob = runJob({ signal: controller.signal });

  controller.abort();
  finishLastJob();

  await expect(queuedJob).rejects.toMatchObject({ code: 'cancelled' });
  expect(getCommandTypes()).toEqual(['runJob']);
});

it('ignores the late response of a cancelled job', async () => {
  const controller = new AbortController();
  const cancelledJob = runJob({ signal: controller.signal });
  controller.abort();
  await expect(cancelledJob).rejects.toMatchObject({ code: 'cancelled' });
  const nextJob = runJob();

  emitEvent({
    type: 'finished',
    jobId: commands[0].jobId,
    responseJson: '{"result":"late"}',
  });
  finishLastJob();

  expect(await nextJob).toBe('done');
});

it('reloads a page that does not respond', async () => {
  const job = runJob();

  jest.advanceTimersByTime(PAGE_TIMEOUT_MS);

  await expect(job).rejects.toMatchObject({ code: 'sandbox_failure' });
  expect(reload).toHaveBeenCalledTimes(1);
});

it('runs a queued job with its tables once the reloaded page is ready', async () => {
  const failedJob = runJob({ tables: [TABLE] });
  runJob({ tables: [TABLE] });
  client.recoverPage();
  await expect(failedJob).rejects.toMatchObject({ code: 'sandbox_failure' });
  commands = [];

  emitEvent({ type: 'ready' });

  expect(getCommandTypes()).toEqual(['loadTable', 'runJob']);
});

it('fails a queued job when the page never loads', async () => {
  client.recoverPage();
  const job = runJob();

  jest.advanceTimersByTime(PAGE_TIMEOUT_MS);

  await expect(job).rejects.toThrow('did not start');
});

it.each([
  [[], ['reset']],
  [['shop'], []],
])('retaining the databases %j sends %j', (databaseIds, expected) => {
  runJob({ tables: [TABLE] });
  finishLastJob();
  commands = [];

  client.retainDatabases(databaseIds);

  expect(getCommandTypes()).toEqual(expected);
});

it('does not start a queued job of a removed database', async () => {
  const jobs = Promise.allSettled([runJob(), runJob({ tables: [TABLE] })]);

  client.retainDatabases([]);

  await jobs;
  expect(getCommandTypes()).toEqual(['runJob', 'reset']);
});

it('cancels a job without starting a timer once it is disabled', async () => {
  client.setEnabled(false);

  const job = runJob();

  expect(jest.getTimerCount()).toBe(0);
  await expect(job).rejects.toMatchObject({ code: 'cancelled' });
});

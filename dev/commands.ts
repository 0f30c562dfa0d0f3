/** Shell commands that `npm run dev` and the end-to-end suite share. They run in the repository root. */

const POETRY_RUN = 'poetry -C server run';

export const PYTHON_COMMAND = `${POETRY_RUN} python`;
export const BUILD_EMBEDDED_COMMAND = 'npm run --silent build:embedded';
export const PREPARE_DATABASE_COMMAND = `${PYTHON_COMMAND} manage.py prepare_database`;
export const API_COMMAND = `${PYTHON_COMMAND} manage.py runserver`;
export const WORKER_COMMAND = `${POETRY_RUN} celery --quiet --app rowpress worker --pool threads --concurrency 2 --without-mingle --without-gossip`;
export const INBOX_COMMAND = 'node --import tsx dev/inbox/main.ts';
export const PREVIEW_COMMAND = 'node --import tsx dev/preview/startPreview.ts';

export const SERVER_VARIABLES = {
  DJANGO_SETTINGS_MODULE: 'rowpress.settings.development',
  PYTHONUNBUFFERED: '1',
};

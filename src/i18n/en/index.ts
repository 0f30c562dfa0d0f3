import { auth } from './auth';
import { backups } from './backups';
import { common } from './common';
import { components } from './components';
import { csv } from './csv';
import { databases } from './databases';
import { editor } from './editor';
import { errors } from './errors';
import { files } from './files';
import { keys } from './keys';
import { queries } from './queries';
import { rows } from './rows';
import { settings } from './settings';
import { sites } from './sites';
import { tables } from './tables';

export const en = {
  auth,
  backups,
  common,
  components,
  csv,
  databases,
  editor,
  errors,
  files,
  keys,
  queries,
  rows,
  settings,
  sites,
  tables,
};

import path from 'node:path';
import dotenv from 'dotenv';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const LOOPBACK_HOST = '127.0.0.1';

const MAX_PORT = 65535;

export interface Environment {
  host: string;
  apiPort: number;
  metroPort: number;
  previewPort: number;
  smtpPort: number;
  inboxPort: number;
  databaseUrl: string;
  hasRedis: boolean;
}

function parsePort(
  variables: NodeJS.ProcessEnv,
  name: string,
  defaultPort: number,
): number {
  const port = Number(variables[name] || defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
    throw new Error(
      `${name} must be an integer from 1 to ${MAX_PORT}, not "${variables[name]}".`,
    );
  }
  return port;
}

export function parseEnvironment(variables: NodeJS.ProcessEnv): Environment {
  return {
    host: variables.ROWPRESS_HOST || LOOPBACK_HOST,
    apiPort: parsePort(variables, 'API_PORT', 8000),
    metroPort: parsePort(variables, 'METRO_PORT', 8081),
    previewPort: parsePort(variables, 'PREVIEW_PORT', 5173),
    smtpPort: parsePort(variables, 'SMTP_PORT', 1025),
    inboxPort: parsePort(variables, 'INBOX_PORT', 8025),
    databaseUrl: variables.DATABASE_URL || 'postgres:///rowpress',
    hasRedis: Boolean(variables.REDIS_URL),
  };
}

/** Reads the process environment, with `.env` supplying the variables that are not set. */
export function loadEnvironment(): Environment {
  dotenv.config({ path: path.join(ROOT_DIRECTORY, '.env'), quiet: true });
  return parseEnvironment(process.env);
}

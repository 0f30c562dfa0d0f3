import { parseEnvironment } from '../dev/environment';

export interface ServerUrls {
  debugServerUrl: string;
  /** Null makes the app ask for the address at sign-in. */
  releaseServerUrl: string | null;
}

/** Returns the default server of each build type. A release build cannot use cleartext traffic. */
export function getServerUrls(variables: NodeJS.ProcessEnv): ServerUrls {
  const { host, apiPort } = parseEnvironment(variables);
  const publicUrl = variables.PUBLIC_BASE_URL?.replace(/\/+$/, '');
  return {
    debugServerUrl: publicUrl || `http://${host}:${apiPort}`,
    releaseServerUrl: publicUrl?.startsWith('https://') ? publicUrl : null,
  };
}

import type { InitialState } from '@react-navigation/native';
import { renderAsync } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { databasesResource, type Role } from '../../src/api/databasesApi';
import { serializeKey } from '../../src/api/Resource';
import { AppProviders } from '../../src/context/AppProviders';
import { SessionProvider } from '../../src/context/SessionContext';
import { RootNavigator } from '../../src/navigation/RootNavigator';
import type { RootStackParamList, RouteName } from '../../src/navigation/types';
import { AccountRepository } from '../../src/repositories/AccountRepository';
import { SESSION_STORAGE_KEY } from '../../src/store/sessionStore';
import {
  createFakeServices,
  type FakeServices,
} from '../fakes/createFakeServices';
import { buildDatabase, SESSION_TOKEN, USER } from './appFixtures';
import type { StubServer } from './StubServer';
import './setUpTestingLibrary';

interface RenderOptions {
  server: StubServer;
  services?: FakeServices;
  /** The user's role in the database DATABASE_ID. */
  role?: Role;
}

/** Stores the session and the Database list as a previous run of the app would have. */
async function prepareSignedInDevice({
  server,
  services = createFakeServices(),
  role = 'owner',
}: RenderOptions) {
  const session = { serverUrl: server.url, token: SESSION_TOKEN, user: USER };
  const databases = [server.store.databases.saveItem(buildDatabase({ role }))];
  server.auth.signIn(USER.email);
  await services.storage.setItem(
    SESSION_STORAGE_KEY,
    JSON.stringify({ state: { session }, version: 0 }),
  );
  await new AccountRepository(services.storage, USER.id).cache.writeValue(
    serializeKey(databasesResource.key),
    databases,
  );
  return { services, session };
}

/** Renders the signed-in app with the screen `name` above the Database list. */
export async function renderScreen<Name extends RouteName>(
  name: Name,
  params: RootStackParamList[Name],
  options: RenderOptions,
) {
  const { services } = await prepareSignedInDevice(options);
  const initialState: InitialState = {
    routes:
      name === 'DatabaseList'
        ? [{ name }]
        : [{ name: 'DatabaseList' }, { name, params }],
  };
  await renderAsync(
    <AppProviders services={services} defaultServerUrl={options.server.url}>
      <RootNavigator initialState={initialState} />
    </AppProviders>,
  );
  return { services };
}

/** Renders `element` with the contexts of a signed-in user, but without a navigator. */
export async function renderInSession(
  element: ReactNode,
  options: RenderOptions,
) {
  const { services, session } = await prepareSignedInDevice(options);
  await renderAsync(
    <AppProviders services={services} defaultServerUrl={options.server.url}>
      <SessionProvider initialSession={session}>{element}</SessionProvider>
    </AppProviders>,
  );
  return { services };
}

import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import App from './App';
import { createFakeServices } from './test/fakes/createFakeServices';
import { SESSION_TOKEN } from './test/support/appFixtures';
import { pressButton } from './test/support/screenActions';
import './test/support/setUpTestingLibrary';
import {
  LOST_RESPONSE,
  setUpStubServer,
  StubError,
} from './test/support/StubServer';

const server = setUpStubServer();

function renderApp(services = createFakeServices()) {
  return renderAsync(<App services={services} defaultServerUrl={server.url} />);
}

async function submitEmail(email = 'owner@example.com') {
  fireEvent.changeText(await screen.findByLabelText('E-mail'), email);
  await pressButton('Sign in');
}

async function signIn(code = '123456') {
  await submitEmail();
  fireEvent.changeText(await screen.findByLabelText('Code'), code);
}

it('signs in with a pasted code and the device’s name', async () => {
  await renderApp();

  await signIn('123 456');

  expect(await screen.findByText('Create your first database')).toBeVisible();
  expect(server.getRequests('POST /auth/session')[0].body).toEqual({
    email: 'owner@example.com',
    code: '123456',
    deviceName: 'Test phone',
  });
});

it('restores the session after a restart', async () => {
  const services = createFakeServices();
  await renderApp(services);
  await signIn();
  await screen.findByText('Create your first database');
  await screen.unmountAsync();

  await renderApp(services);

  expect(await screen.findByText('Create your first database')).toBeVisible();
  expect(server.getRequests('GET /databases').at(-1).token).toBe(SESSION_TOKEN);
});

it('opens Sign-in when the stored session is corrupt', async () => {
  const services = createFakeServices();
  await services.storage.setItem('session', '{"state":');

  await renderApp(services);

  expect(await screen.findByLabelText('E-mail')).toBeVisible();
});

it('refuses a malformed e-mail address', async () => {
  await renderApp();

  await submitEmail('owner');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /Enter an e-mail address/,
  );
});

it('shows why a code was refused', async () => {
  server.setResponse(
    'POST /auth/session',
    new StubError(400, 'expired_code', 'This code has expired.'),
  );
  await renderApp();

  await signIn();

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'This code has expired.',
  );
});

it('offers Retry when the server is unreachable', async () => {
  server.setResponse(
    'POST /auth/code',
    jest.fn().mockReturnValueOnce(LOST_RESPONSE),
  );
  await renderApp();
  await submitEmail();

  await pressButton('Retry');

  expect(await screen.findByLabelText('Code')).toBeVisible();
});

it('requests the code from a self-hosted server', async () => {
  server.setResponse('POST /hosted/auth/code', null);
  await renderApp();
  await pressButton('Use your own server');
  fireEvent.changeText(
    await screen.findByLabelText('Server address'),
    `${server.url}/hosted/`,
  );
  await pressButton('Save');
  await screen.findByText(`Server: ${server.url}/hosted`);

  await submitEmail();

  await screen.findByLabelText('Code');
  expect(server.getRequests('POST /hosted/auth/code')).toHaveLength(1);
});

describe('without a default server', () => {
  beforeEach(async () => {
    await renderAsync(
      <App services={createFakeServices()} defaultServerUrl={null} />,
    );
    await submitEmail();
  });

  it('asks for the address before requesting a code', async () => {
    expect(await screen.findByLabelText('Server address')).toBeVisible();
  });

  it('refuses a cleartext address', async () => {
    fireEvent.changeText(
      await screen.findByLabelText('Server address'),
      server.url,
    );

    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(/encrypted/);
  });
});

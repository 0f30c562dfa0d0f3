import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { buildDatabase } from '../../../test/support/appFixtures';
import { renderScreen } from '../../../test/support/renderScreen';
import { pressButton } from '../../../test/support/screenActions';
import { setUpStubServer, StubError } from '../../../test/support/StubServer';

const server = setUpStubServer();

async function submitName(name: string, services = createFakeServices()) {
  await renderScreen('CreateDatabase', undefined, { server, services });
  fireEvent.changeText(await screen.findByLabelText('Name'), name);
  await pressButton('Create database');
}

it('creates the database with the phone’s time zone and locale', async () => {
  const services = createFakeServices();
  services.device.getLocale.mockReturnValue('de-DE');
  services.device.getTimeZone.mockReturnValue('Europe/Berlin');
  server.setResponse('POST /databases', buildDatabase());

  await submitName('Shop', services);

  expect(await screen.findAllByRole('tab')).toHaveLength(6);
  expect(server.getRequests('POST /databases')[0].body).toMatchObject({
    name: 'Shop',
    timeZone: 'Europe/Berlin',
    locale: 'de-DE',
  });
});

it.each([' ab ', 'a'.repeat(41)])('refuses the name %j', async name => {
  await submitName(name);

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'The name must have 3 to 40 characters.',
  );
});

it('names the plan limit that was reached', async () => {
  server.setResponse(
    'POST /databases',
    new StubError(400, 'plan_limit', 'Limit reached: 3 databases.'),
  );

  await submitName('Shop');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Limit reached: 3 databases.',
  );
});

it('removes the error of a failed attempt when the next one succeeds', async () => {
  server.setResponse(
    'POST /databases',
    new StubError(503, 'unavailable', 'Try again later.'),
  );
  await submitName('Shop');
  await screen.findByText('Try again later.');
  server.setResponse('POST /databases', buildDatabase());

  await pressButton('Create database');

  await screen.findAllByRole('tab');
  expect(screen.queryByText('Try again later.')).toBeNull();
});

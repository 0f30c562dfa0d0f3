import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { createZip } from '../../../dev/zipBytes';
import {
  buildComponent,
  buildRenderError,
  DISHES_QUERY,
  renderPublishingScreen,
} from '../../../test/support/publishingFixtures';
import { pressButton } from '../../../test/support/screenActions';
import { setUpStubServer } from '../../../test/support/StubServer';

const server = setUpStubServer();

function renderTab(components = [], options = {}) {
  server.setResponse('GET /components', components);
  server.setResponse('POST /components', ({ body }) => {
    components.push(buildComponent({ id: 'component-2', ...body }));
    return components.at(-1);
  });
  return renderPublishingScreen('DatabaseHome', server, {
    params: { initialTab: 'Components' },
    ...options,
  });
}

async function pickPackage(fileName, content, components = []) {
  const { services } = await renderTab(components);
  await screen.findByText(components[0]?.name ?? 'No components yet');
  services.pickers.pickDocuments.mockResolvedValue([
    services.files.addFile(fileName, content),
  ]);
  await pressButton('Import component');
}

async function importJsonPackage(fields) {
  await pickPackage(
    'clock.json',
    JSON.stringify({ name: 'clock', html: '<p></p>', ...fields }),
  );
  await pressButton('Add to database');
  await screen.findByLabelText('HTML');
  return server.getRequests('POST /components')[0].body;
}

it.each([
  ['Draft', {}],
  ['Deployed', { status: 'deployed' }],
  ['Changed', { status: 'deployed', hasUnpublishedChanges: true }],
  ['Errors', { status: 'deployed', renderErrors: [buildRenderError()] }],
])('shows the status %s', async (expected, fields) => {
  await renderTab([buildComponent(fields)]);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('offers a viewer neither creation nor import', async () => {
  await renderTab([], { role: 'viewer' });

  await screen.findByText('No components yet');
  expect(screen.queryByRole('button', { name: /component/ })).toBeNull();
});

it('opens the editor of a new component', async () => {
  await renderTab();
  await pressButton('Create component');

  fireEvent.changeText(await screen.findByLabelText('Name'), 'hours');
  await pressButton('Create');

  expect(await screen.findByLabelText('HTML')).toBeOnTheScreen();
});

it('returns to the list when a component is deleted', async () => {
  const components = [buildComponent()];
  server.setResponse('DELETE /components/component-1', () => {
    components.pop();
  });
  await renderTab(components);
  await pressButton(/menu/);

  await pressButton('More');
  await pressButton('Delete');
  await screen.findByText('Delete “menu”?');
  await pressButton('Delete');

  expect(await screen.findByText('No components yet')).toBeOnTheScreen();
});

describe('import', () => {
  it("shows a package's name and files before adding anything", async () => {
    await pickPackage(
      'clock.zip',
      createZip({ 'manifest.json': '{"name": "clock"}', 'index.html': '' }),
    );

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('clock');
    expect(screen.getByText('index.html')).toBeOnTheScreen();
    expect(server.getRequests('POST /components')).toEqual([]);
  });

  it('adds the confirmed package as an imported component', async () => {
    expect(await importJsonPackage({})).toMatchObject({
      name: 'clock',
      html: '<p></p>',
      source: 'imported',
    });
  });

  it("saves the package's SQL under an unused name and binds it", async () => {
    server.setResponse('POST /queries', ({ body }) => ({
      id: 'query-2',
      ...body,
    }));

    const body = await importJsonPackage({
      name: DISHES_QUERY.name,
      sql: 'SELECT 1',
    });

    expect(server.getRequests('POST /queries')[0].body.name).toBe(
      'All dishes 2',
    );
    expect(body.queryId).toBe('query-2');
  });

  it('binds a saved query that has the same SQL', async () => {
    const body = await importJsonPackage({ sql: DISHES_QUERY.sql });

    expect(body.queryId).toBe(DISHES_QUERY.id);
  });

  it('asks for another name when it is in use', async () => {
    await pickPackage('menu.json', '{"name": "Menu", "html": ""}', [
      buildComponent(),
    ]);

    await pressButton('Add to database');

    expect(
      await screen.findByText('Another component has this name.'),
    ).toBeOnTheScreen();
  });

  it('moves the focus to a refused name', async () => {
    await pickPackage('clock.json', '{"name": "clock", "html": ""}');
    fireEvent.changeText(await screen.findByLabelText('Name'), '');
    const focusInput = jest.mocked(TextInput.prototype.focus).mockClear();

    await pressButton('Add to database');

    expect(focusInput).toHaveBeenCalled();
  });

  it('says why a package is invalid', async () => {
    await pickPackage('clock.zip', createZip({ 'index.html': '' }));

    expect(
      await screen.findByText('Invalid component package'),
    ).toBeOnTheScreen();
    expect(screen.getByText('It has no manifest.json.')).toBeOnTheScreen();
  });
});

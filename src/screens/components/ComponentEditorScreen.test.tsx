import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  buildComponent,
  buildRenderError,
  DISHES_QUERY,
  openTab,
  renderPublishingScreen,
} from '../../../test/support/publishingFixtures';
import {
  DISHES,
  SNAPSHOT_ROUTE,
  typeCode,
} from '../../../test/support/queryEditor';
import { buildColumn, buildTable } from '../../../test/support/rowFixtures';
import {
  pressButton,
  sendRowChangedEvent,
} from '../../../test/support/screenActions';
import {
  LOST_RESPONSE,
  setUpStubServer,
  StubError,
} from '../../../test/support/StubServer';
import { CodeEditor } from '../../components/editor/CodeEditor';
import { PreviewFrame } from '../../components/preview/PreviewFrame';

const UPDATE_ROUTE = 'PATCH /components/component-1';
const DEPLOY_ROUTE = 'POST /components/component-1/deploy';

const server = setUpStubServer();

function renderEditor(fields = {}, options = {}) {
  let component = buildComponent(fields);
  const updateComponent = changes => (component = { ...component, ...changes });
  server.setResponse('GET /components', () => [component]);
  server.setDefaultResponse(UPDATE_ROUTE, ({ body }) => updateComponent(body));
  server.setDefaultResponse(DEPLOY_ROUTE, () =>
    updateComponent({ status: 'deployed' }),
  );
  return renderPublishingScreen('ComponentEditor', server, {
    params: { componentId: component.id },
    ...options,
  });
}

async function findEditorProps(label) {
  await screen.findByLabelText(label);
  return screen
    .UNSAFE_getAllByType(CodeEditor)
    .find(editor => editor.props.accessibilityLabel === label).props;
}

async function bindDishesQuery() {
  await openTab('Query');
  await pressButton(/Bound query/);
  fireEvent.press(await screen.findByRole('radio', { name: 'All dishes' }));
}

/** Changes a list as another device would. The event's revision gap makes the app refetch every list. */
function replaceList(services, route, items) {
  server.setResponse(route, items);
  sendRowChangedEvent(services);
}

async function saveAndGetBody() {
  await pressButton('Save');
  await screen.findByText('Saved');
  return server.getRequests(UPDATE_ROUTE)[0].body;
}

describe('editing', () => {
  it('saves only the fields that changed', async () => {
    await renderEditor({ html: '<p></p>' });

    await openTab('CSS');
    await typeCode('CSS', 'p { color: red }');

    expect(await saveAndGetBody()).toEqual({ css: 'p { color: red }' });
  });

  it('keeps the edits when the save fails', async () => {
    server.setResponse(
      UPDATE_ROUTE,
      new StubError(400, 'invalid_request', 'Html: Exceeds 256 KB.'),
    );
    await renderEditor();
    await typeCode('HTML', '<hr>');

    await pressButton('Save');

    await screen.findByText('Html: Exceeds 256 KB.');
    expect((await findEditorProps('HTML')).value).toBe('<hr>');
  });

  it('keeps what is typed while a save is under way', async () => {
    server.setResponse(UPDATE_ROUTE, ({ body }) => {
      fireEvent(screen.getByLabelText('HTML'), 'change', '<hr><br>');
      return buildComponent(body);
    });
    await renderEditor();
    await typeCode('HTML', '<hr>');

    await saveAndGetBody();

    expect((await findEditorProps('HTML')).value).toBe('<hr><br>');
  });

  it('keeps the edits when another member deletes the component', async () => {
    const { services } = await renderEditor();
    await typeCode('HTML', '<hr>');
    await pressButton('Insert');

    replaceList(services, 'GET /components', [
      buildComponent({ id: 'component-2', name: 'footer' }),
    ]);
    await screen.findByRole('button', { name: 'footer' });

    expect((await findEditorProps('HTML')).value).toBe('<hr>');
  });

  it('restores unsaved edits after the app was closed', async () => {
    const { services } = await renderEditor();
    await typeCode('HTML', '<hr>');
    await waitFor(() =>
      expect([...services.storage.entries.values()].join()).toContain('<hr>'),
    );
    await screen.unmountAsync();

    await renderEditor({}, { services });

    expect((await findEditorProps('HTML')).value).toBe('<hr>');
  });

  it('lists the columns of a chosen query', async () => {
    await renderEditor();

    await bindDishesQuery();

    expect(await screen.findByText('{{name}} {{stock}}')).toBeOnTheScreen();
  });

  it("lists the query's columns once its table has been created", async () => {
    server.setResponse('GET /tables', []);
    const { services } = await renderEditor({ queryId: DISHES_QUERY.id });
    await openTab('Query');
    await screen.findByText(/Unknown table/);

    replaceList(services, 'GET /tables', [DISHES]);

    expect(await screen.findByText('{{name}} {{stock}}')).toBeOnTheScreen();
  });

  it('saves without a query that was deleted after it was chosen', async () => {
    const { services } = await renderEditor();
    await bindDishesQuery();

    replaceList(services, 'GET /queries', []);
    await screen.findByText(/A saved SELECT query gives/);

    expect(await saveAndGetBody()).toEqual({ queryId: null });
  });

  it.each(['stock', 'footer'])('offers %s in the Insert menu', async name => {
    server.setResponse('GET /components', [
      buildComponent({ queryId: DISHES_QUERY.id }),
      buildComponent({ id: 'component-2', name: 'footer' }),
    ]);
    await renderPublishingScreen('ComponentEditor', server, {
      params: { componentId: 'component-1' },
    });

    await pressButton('Insert');

    expect(await screen.findByRole('button', { name })).toBeVisible();
  });

  it('adds a form with the required columns of the chosen table', async () => {
    const columns = [
      buildColumn('guest', 'varchar', { required: true }),
      buildColumn('confirmed', 'bool'),
    ];
    const generatedForm = { html: '<form></form>', css: 'form {}' };
    server.setResponse('GET /tables', [
      buildTable({ name: 'bookings', columns }),
    ]);
    server.setResponse('POST /tables/table-1/form-html', generatedForm);
    await renderEditor();
    await pressButton('Insert');
    await pressButton(/Public form/);
    await pressButton(/^Table/);
    fireEvent.press(await screen.findByRole('radio', { name: 'bookings' }));

    await pressButton('Add form');

    await screen.findByRole('button', { name: 'Save', disabled: false });
    expect(await saveAndGetBody()).toMatchObject({
      ...generatedForm,
      form: { tableId: 'table-1', columnIds: ['column-guest'] },
    });
  });

  it('is read-only for a viewer', async () => {
    await renderEditor({}, { role: 'viewer' });

    expect((await findEditorProps('HTML')).readOnly).toBe(true);
    expect(screen.queryByRole('button', { name: /Save|Deploy/ })).toBeNull();
  });

  it('disables Save and Deploy while offline', async () => {
    const { services } = await renderEditor();
    await typeCode('HTML', '<hr>');

    act(() => services.network.setConnected(false));

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Deploy' })).toBeDisabled();
  });

  it('disables writing a new query while offline', async () => {
    const { services } = await renderEditor();
    await openTab('Query');
    const button = await screen.findByRole('button', { name: /new query/ });

    act(() => services.network.setConnected(false));

    expect(button).toBeDisabled();
  });

  it('disables adding a form while offline', async () => {
    const form = { tableId: 'dishes', columnIds: ['name'] };
    const { services } = await renderEditor({ form });
    await pressButton('Form');
    const button = await screen.findByRole('button', {
      name: 'Add form',
      disabled: false,
    });

    act(() => services.network.setConnected(false));

    expect(button).toBeDisabled();
  });
});

describe('Preview', () => {
  it('says that an empty component has nothing to show', async () => {
    await renderEditor({ html: '', js: '' });

    await openTab('Preview');

    expect(await screen.findByText('Nothing to preview yet')).toBeVisible();
  });

  it('renders unsaved edits with current rows', async () => {
    await renderEditor({ queryId: DISHES_QUERY.id });
    await typeCode('HTML', '{{#rows}}[{{name}}]{{/rows}}');

    await openTab('Preview');

    await screen.findByLabelText('Preview');
    expect(screen.UNSAFE_getByType(PreviewFrame).props.html).toContain(
      '[Dish 1][Dish 2][Dish 3]',
    );
  });

  it('renders without warnings when the file list is unreachable', async () => {
    server.setResponse('GET /files', LOST_RESPONSE);
    await renderEditor({
      html: '<img src="{{#fileUrl}}/logo.png{{/fileUrl}}">',
    });

    await openTab('Preview');

    expect(await screen.findByText('No messages')).toBeVisible();
  });

  it('warns of an unknown template name', async () => {
    await renderEditor({ queryId: DISHES_QUERY.id, html: '\n{{nmae}}' });

    await openTab('Preview');

    expect(
      await screen.findByRole('button', { name: /nmae/ }),
    ).toHaveTextContent(/menu · HTML line 2/);
  });

  it('reports a query that fails while it runs', async () => {
    server.setResponse('GET /queries', [
      { ...DISHES_QUERY, sql: 'SELECT name.shout() FROM dishes' },
    ]);
    await renderEditor({ queryId: DISHES_QUERY.id, html: '<hr>' });

    await openTab('Preview');

    expect(
      await screen.findByRole('button', { name: /shout/ }),
    ).toHaveTextContent(/menu · Query/);
  });

  it('does not run a bound query that writes', async () => {
    server.setResponse('GET /queries', [
      { ...DISHES_QUERY, sql: 'DELETE FROM dishes' },
    ]);
    await renderEditor({ queryId: DISHES_QUERY.id, html: '<hr>' });

    await openTab('Preview');

    expect(await screen.findByText(/SELECT/)).toBeOnTheScreen();
    expect(server.getRequests(SNAPSHOT_ROUTE)).toEqual([]);
  });
});

describe('Deploy', () => {
  it('saves the edits first', async () => {
    await renderEditor();
    await typeCode('HTML', '<hr>');

    await pressButton('Deploy');

    await screen.findByText('Embed code');
    expect(server.getRequests(UPDATE_ROUTE)[0].body).toEqual({ html: '<hr>' });
  });

  it('offers the snippet to copy', async () => {
    const { services } = await renderEditor();

    await pressButton('Deploy');
    await pressButton('Copy');

    expect(services.sharing.copyText).toHaveBeenCalledWith(
      buildComponent().snippet,
    );
  });

  it('leads from a refusal to the line at fault', async () => {
    const errors = [buildRenderError({ source: 'css', line: 3 })];
    server.setResponse(
      DEPLOY_ROUTE,
      new StubError(400, 'release_refused', '', { errors }),
    );
    await renderEditor();

    await pressButton('Deploy');
    await pressButton(/CSS line 3/);

    expect((await findEditorProps('CSS')).errorLine).toBe(3);
  });

  it('is withdrawn by Undeploy after a confirmation', async () => {
    server.setResponse(
      'POST /components/component-1/undeploy',
      buildComponent(),
    );
    await renderEditor({ status: 'deployed' });
    await pressButton('Embed');

    await pressButton('Undeploy');
    await screen.findByText('Undeploy this component?');
    fireEvent.press(screen.getAllByRole('button', { name: 'Undeploy' }).at(-1));

    expect(await screen.findByText('Draft')).toBeOnTheScreen();
  });
});

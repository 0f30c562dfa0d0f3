import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  buildSnapshot,
  DISHES,
  renderQueriesScreen,
  runSql,
  SNAPSHOT_ROUTE,
  typeCode,
} from '../../../test/support/queryEditor';
import { pressButton } from '../../../test/support/screenActions';
import {
  LOST_RESPONSE,
  setUpStubServer,
  StubError,
} from '../../../test/support/StubServer';
import { CodeEditor } from '../../components/editor/CodeEditor';

const server = setUpStubServer();

const SAVED_QUERY = {
  id: 'menu',
  name: 'Menu',
  sql: 'SELECT name FROM dishes',
  isScript: false,
};

function openSavedQuery(options = {}) {
  server.setResponse('GET /queries', [SAVED_QUERY]);
  return renderQueriesScreen('QueryEditor', server, {
    params: { queryId: 'menu' },
    ...options,
  });
}

function getEditorProps() {
  return screen.UNSAFE_getByType(CodeEditor).props;
}

describe('running a SELECT', () => {
  it('shows the rows', async () => {
    await renderQueriesScreen('QueryEditor', server);

    await runSql('SELECT name.toUpperCase() FROM dishes WHERE stock > 1');

    expect(await screen.findByText('2 rows')).toBeVisible();
    expect(screen.getByText('DISH 3')).toBeVisible();
  });

  it('reports an error with its position and marks the line', async () => {
    await renderQueriesScreen('QueryEditor', server);

    await runSql('SELECT name,\n  stok FROM dishes');

    expect(await screen.findByText('Error on line 2, column 3')).toBeVisible();
    await waitFor(() => expect(getEditorProps().errorLine).toBe(2));
  });

  it('does not attribute a server error to a line', async () => {
    server.setResponse(SNAPSHOT_ROUTE, new StubError(500, 'server_error'));
    await renderQueriesScreen('QueryEditor', server);

    await runSql('SELECT name FROM dishes');

    expect(await screen.findByText('Could not run this')).toBeVisible();
  });

  it('asks for Script mode when there are several statements', async () => {
    await renderQueriesScreen('QueryEditor', server);

    await runSql('SELECT 1; SELECT 2');

    expect(await screen.findByText(/Turn on Script mode/)).toBeVisible();
  });

  it('uses the current design of a table that changed since it was listed', async () => {
    const columns = [
      DISHES.columns[0],
      { ...DISHES.columns[1], type: 'currency' },
    ];
    server.setResponse(SNAPSHOT_ROUTE, () => {
      server.setResponse('GET /tables', [{ ...DISHES, version: 2, columns }]);
      return buildSnapshot(1, { version: 2 });
    });
    await renderQueriesScreen('QueryEditor', server);

    await runSql('SELECT stock FROM dishes');

    expect(await screen.findByText('0.01')).toBeVisible();
  });

  it('can run again after Cancel while a table is loading', async () => {
    server.setResponse(SNAPSHOT_ROUTE, () => new Promise(() => {}));
    await renderQueriesScreen('QueryEditor', server);
    await runSql('SELECT name FROM dishes');
    await waitFor(() =>
      expect(server.getRequests(SNAPSHOT_ROUTE)).toHaveLength(1),
    );

    await pressButton('Cancel');
    await runSql('SELECT 1');

    expect(await screen.findByText('1 row')).toBeVisible();
  });

  it('draws the result as a chart', async () => {
    await renderQueriesScreen('QueryEditor', server);
    await runSql('SELECT name, stock * 10 FROM dishes LIMIT 2');

    await pressButton('Show chart');

    expect(await screen.findByLabelText('Bar chart')).toHaveTextContent(
      'Dish 110Dish 220',
    );
  });

  it('returns from the chart to the grid when the editor is shown', async () => {
    await renderQueriesScreen('QueryEditor', server);
    await runSql('SELECT name, stock FROM dishes');
    await pressButton('Show chart');

    await pressButton('Show editor');

    expect(
      await screen.findByRole('button', { name: 'Show chart' }),
    ).toBeVisible();
  });

  it('selects the last row of a line chart', async () => {
    await renderQueriesScreen('QueryEditor', server);
    await runSql('SELECT name, stock FROM dishes');
    await pressButton('Show chart');

    fireEvent.press(await screen.findByText('Line'));

    expect(await screen.findByLabelText('Line chart')).toHaveAccessibilityValue(
      { text: 'Dish 3, stock 3' },
    );
  });
});

describe('offline', () => {
  it('runs on a cached table and marks the result', async () => {
    const { services } = await renderQueriesScreen('QueryEditor', server);
    await runSql('SELECT * FROM dishes');
    await screen.findByText('3 rows');
    services.network.setConnected(false);

    await runSql('SELECT SUM(stock) FROM dishes');

    expect(await screen.findByText('cached')).toBeVisible();
    expect(screen.getByText('6')).toBeVisible();
  });

  it.each([
    ['SELECT 5', '1 row'],
    ['SELECT double(5)', /Cannot reach the server/],
  ])(
    'answers %s when the functions are not cached',
    async (sql, expectedText) => {
      server.setResponse('GET /functions', LOST_RESPONSE);
      await renderQueriesScreen('QueryEditor', server);

      await runSql(sql);

      expect(await screen.findByText(expectedText)).toBeVisible();
    },
  );

  it.each([
    ['SELECT * FROM dishes', /"dishes" is not cached/],
    ["INSERT INTO dishes VALUES ('Tea', 1)", /Writes are disabled/],
  ])('refuses %s when no rows are cached', async (sql, expectedMessage) => {
    const { services } = await renderQueriesScreen('QueryEditor', server);
    await runSql('SELECT 1');
    await screen.findByText('1 row');
    services.network.setConnected(false);

    await runSql(sql);

    expect(await screen.findByText(expectedMessage)).toBeVisible();
  });
});

describe('saving', () => {
  it('asks for the name of a new query', async () => {
    server.setResponse('POST /queries', SAVED_QUERY);
    await renderQueriesScreen('QueryEditor', server);
    await typeCode('SQL', SAVED_QUERY.sql);

    await pressButton('Save');
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Menu');
    fireEvent(screen.getByLabelText('Name'), 'submitEditing');

    await screen.findByText('Saved');
    expect(server.getRequests('POST /queries')[0].body).toMatchObject({
      name: 'Menu',
      sql: SAVED_QUERY.sql,
    });
  });

  it('refuses a name of more than 64 characters', async () => {
    await renderQueriesScreen('QueryEditor', server);
    await typeCode('SQL', SAVED_QUERY.sql);
    await pressButton('Save');

    fireEvent.changeText(await screen.findByLabelText('Name'), 'a'.repeat(65));
    fireEvent(screen.getByLabelText('Name'), 'submitEditing');

    expect(await screen.findByText('Use at most 64 characters.')).toBeVisible();
  });

  it('keeps the text when the save fails', async () => {
    server.setResponse('PATCH /queries/menu', new StubError(403, 'read_only'));
    await openSavedQuery();
    await typeCode('SQL', 'SELECT 2');

    await pressButton('Save');

    await screen.findByText('Read-only access');
    expect(getEditorProps().value).toBe('SELECT 2');
  });

  it('restores unsaved text after a restart', async () => {
    const { services } = await openSavedQuery();
    await typeCode('SQL', 'SELECT 2');
    await screen.findByRole('button', { name: 'Save', disabled: false });
    await screen.unmountAsync();

    await openSavedQuery({ services });

    await screen.findByLabelText('SQL');
    expect(getEditorProps().value).toBe('SELECT 2');
  });

  it('is not offered to a viewer', async () => {
    await openSavedQuery({ role: 'viewer' });

    await screen.findByRole('button', { name: 'Run' });
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });
});

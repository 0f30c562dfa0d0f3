import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { renderScreen } from '../../../test/support/renderScreen';
import {
  buildColumn,
  buildTable,
  TABLE_SCOPE,
} from '../../../test/support/rowFixtures';
import {
  pressButton,
  sendRowChangedEvent,
} from '../../../test/support/screenActions';
import { setUpStubServer, StubError } from '../../../test/support/StubServer';
import {
  buildImpact,
  FAILING_ROW,
  fillField,
  PREVIEW_ROUTE,
  renderDesigner,
  selectOption,
  UPDATE_ROUTE,
} from '../../../test/support/tableDesigner';
import type { Dependent, SchemaImpact } from '../../api/tablesApi';

const server = setUpStubServer();
const liveSite: Dependent = {
  kind: 'site',
  id: 'site-1',
  name: 'my-cafe',
  reason: 'The published site uses this table.',
  isBlocking: true,
};

async function saveAndGetUpdate(buttonLabel = 'Save changes') {
  await pressButton(buttonLabel);
  await screen.findByText('Saved');
  return server.getRequests(UPDATE_ROUTE)[0].body;
}

async function submitWithImpact(impact: Partial<SchemaImpact>) {
  await renderDesigner(server);
  server.setResponse(PREVIEW_ROUTE, buildImpact(impact));
  await fillField('Table name', 'menu');
  await pressButton('Save changes');
}

describe('saving', () => {
  it('sends untouched columns as they are', async () => {
    const columns = [
      buildColumn('note', 'varchar', { defaultValue: '' }),
      buildColumn('size', 'enum', { options: { values: ['0,2 l'] } }),
      buildColumn('rating', 'range', {
        options: { min: -1, max: 1, step: 0.125 },
      }),
    ];
    await renderDesigner(server, [buildTable({ columns })]);

    await fillField('Table name', 'menu');

    expect(await saveAndGetUpdate()).toEqual({
      name: 'menu',
      version: 1,
      columns,
    });
  });

  it('sends the columns in their new order', async () => {
    await renderDesigner(server);

    await pressButton('Reorder');
    await pressButton('Move price up');

    expect(await saveAndGetUpdate()).toMatchObject({
      columns: [{ name: 'price' }, { name: 'name' }],
    });
  });

  it('leaves the default of a retyped column for the server to convert', async () => {
    const columns = [buildColumn('cost', 'int', { defaultValue: 5 })];
    await renderDesigner(server, [buildTable({ columns })]);

    await pressButton(/^cost/);
    await selectOption('Type', 'currency');
    await pressButton('Done');

    expect(await saveAndGetUpdate()).toMatchObject({
      columns: [{ type: 'currency', defaultValue: 5 }],
    });
  });

  it('has nothing to save after a removed column is restored', async () => {
    await renderDesigner(server);
    await pressButton(/^name/);
    await pressButton('Remove column');

    await pressButton('Restore name');

    expect(screen.getByRole('button', { name: 'Save changes' })).toBeDisabled();
  });
});

describe('review', () => {
  it('shows the values that a drop removes before anything is saved', async () => {
    await submitWithImpact({
      droppedColumns: [
        { name: 'price', valueCount: 1, sampleValues: ['3.80'] },
      ],
    });

    expect(await screen.findByText('1 value: 3.80')).toBeVisible();
    expect(server.getRequests(UPDATE_ROUTE)).toEqual([]);
  });

  it.each([
    [FAILING_ROW.value, { failingRowCount: 1, failingRows: [FAILING_ROW] }],
    [liveSite.reason, { dependents: [liveSite] }],
  ])('shows "%s" and offers no way to save', async (expectedText, impact) => {
    await submitWithImpact(impact);

    expect(await screen.findByText(expectedText)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Apply changes' })).toBeNull();
  });

  it('suggests a default instead of listing the rows that fail a new column', async () => {
    await renderDesigner(server);
    server.setResponse(
      PREVIEW_ROUTE,
      buildImpact({
        failingRowCount: 1,
        failingRows: [{ ...FAILING_ROW, columnName: 'stock' }],
      }),
    );
    await pressButton('Add column');
    await fillField('Column name', 'stock');
    await pressButton('Done');

    await pressButton('Save changes');

    expect(await screen.findByText(/new column’s default/)).toBeVisible();
    expect(screen.queryByText(/Tap a row/)).toBeNull();
  });

  it('saves with the date order that the user chose', async () => {
    await submitWithImpact({
      hasAmbiguousDates: true,
      failingRowCount: 1,
      failingRows: [FAILING_ROW],
    });
    await screen.findByText('What does a date like 03/04/2027 mean?');
    server.setResponse(PREVIEW_ROUTE, buildImpact());

    expect(await saveAndGetUpdate('Day first: 3 April')).toMatchObject({
      dateOrder: 'dmy',
    });
  });

  it('does not offer to delete a table that a live site uses', async () => {
    server.setResponse(
      'GET /tables/table-1/deletion-preview',
      buildImpact({ dependents: [liveSite] }),
    );
    await renderDesigner(server);

    await pressButton('Delete table');

    expect(await screen.findByText(liveSite.reason)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });
});

describe('changes by someone else', () => {
  it('keeps the edits and offers to reload after a stale version', async () => {
    await renderDesigner(server);
    await fillField('Table name', 'menu');
    server.setResponse(
      PREVIEW_ROUTE,
      new StubError(409, 'stale_version', 'Stale'),
    );
    server.setResponse('GET /tables', [
      buildTable({ name: 'meals', version: 2 }),
    ]);

    await pressButton('Save changes');

    expect(await screen.findByRole('button', { name: 'Reload' })).toBeVisible();
    expect(screen.getByLabelText('Table name')).toHaveDisplayValue('menu');
    expect(screen.getByRole('button', { name: 'Save changes' })).toBeDisabled();
  });

  it('scrolls to the notice', async () => {
    const { services } = await renderDesigner(server);
    await fillField('Table name', 'menu');
    server.setResponse('GET /tables', [
      buildTable({ name: 'meals', version: 2 }),
    ]);
    const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();

    sendRowChangedEvent(services);

    await waitFor(() => expect(scrollTo).toHaveBeenCalledWith({ y: 0 }));
  });

  it('discards the errors with the edits on Reload', async () => {
    const { services } = await renderDesigner(server);
    await fillField('Table name', '');
    await pressButton('Save changes');
    await screen.findByText('Enter a name.');
    server.setResponse('GET /tables', [
      buildTable({ name: 'meals', version: 2 }),
    ]);
    sendRowChangedEvent(services);

    await pressButton('Reload');

    expect(screen.queryByText('Enter a name.')).toBeNull();
  });

  it('saves on the new version when only the custom view changed', async () => {
    const { services } = await renderDesigner(server);
    await fillField('Table name', 'menu');
    server.setResponse('GET /tables', [
      buildTable({ customCss: 'p {}', version: 2 }),
    ]);

    act(() => sendRowChangedEvent(services));
    await screen.findByText('1 line');

    expect(await saveAndGetUpdate()).toMatchObject({
      name: 'menu',
      version: 2,
    });
  });
});

it('is read-only for a viewer', async () => {
  server.setResponse('GET /tables', [buildTable()]);

  await renderScreen('TableDesigner', TABLE_SCOPE, { server, role: 'viewer' });

  expect(await screen.findByLabelText('Table name')).toBeDisabled();
  expect(
    screen.queryByRole('button', {
      name: /Save changes|Add column|Reorder|Delete table/,
    }),
  ).toBeNull();
});

describe('replacing a listed value', () => {
  const column = buildColumn('status', 'enum', {
    options: { values: ['open', 'closed'] },
    defaultValue: 'open',
  });

  beforeEach(async () => {
    await renderDesigner(server, [buildTable({ columns: [column] })]);
    await pressButton(/status/);
    await fillField('Values', 'active\nclosed');
  });

  it('renames it in rows and in the default when asked to', async () => {
    fireEvent(
      screen.getByLabelText('Rename in existing rows'),
      'valueChange',
      true,
    );
    await pressButton('Done');

    expect(await saveAndGetUpdate()).toMatchObject({
      columns: [{ defaultValue: 'active' }],
      renamedValues: { [column.id]: { open: 'active' } },
    });
  });

  it('lets the replaced default be deselected', async () => {
    fireEvent.press(screen.getByRole('radio', { name: 'open', checked: true }));
    await pressButton('Done');

    expect(await saveAndGetUpdate()).toMatchObject({
      columns: [{ defaultValue: null }],
    });
  });

  it('renames nothing otherwise', async () => {
    await pressButton('Done');

    expect((await saveAndGetUpdate()).renamedValues).toBeUndefined();
  });
});

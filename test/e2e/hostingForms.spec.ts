import { listMessages } from './support/inbox';
import { expect, test as base } from './support/visitorFixtures';

const test = base.extend<{ bookingForm: { table: any; snippet: string } }>({
  async bookingForm({ api, publisher }, provide) {
    const table = await api.createTable(publisher.databaseId, 'bookings', [
      { name: 'name', type: 'varchar', required: true },
      { name: 'phone', type: 'tel' },
      { name: 'arrival', type: 'datetime' },
      {
        name: 'area',
        type: 'enum',
        options: { values: ['Inside', 'Bar & terrace'] },
      },
      { name: 'high_chair', type: 'bool' },
    ]);
    const columnIds = table.columns.map(({ id }) => id);
    const { html, css } = await api.post(`/tables/${table.id}/form-html`, {
      columnIds,
    });
    const form = {
      tableId: table.id,
      columnIds,
      successMessage: 'See you soon.',
      notifyOwner: true,
    };
    await provide({
      table,
      snippet: await publisher.deployComponent('booking', { html, css, form }),
    });
  },
});

for (const hostType of ['site', 'embed']) {
  test.describe(
    hostType === 'site'
      ? 'on a site, without JavaScript'
      : 'in an embed on another origin',
    () => {
      test.use({ javaScriptEnabled: hostType === 'embed' });

      test.beforeEach(
        async ({ page, publisher, serveHostPage, bookingForm }) => {
          await page.goto(
            hostType === 'site'
              ? (await publisher.publishSite('{{> booking}}')).url
              : serveHostPage(bookingForm.snippet),
          );
          await page.getByLabel('Name').fill('Customer É');
          await page.getByLabel('Area').selectOption('Bar & terrace');
          await page.getByLabel('High chair').check();
        },
      );

      test('a booking is stored, confirmed and mailed to the owner', async ({
        page,
        api,
        bookingForm,
      }) => {
        await page.getByLabel('Arrival').fill('2027-06-10T19:30');

        await page.getByRole('button', { name: 'Send' }).click();

        await expect(page.getByRole('status')).toHaveText('See you soon.');
        await expect(page.getByLabel('Name')).toBeEmpty();
        expect(await api.listRowValues(bookingForm.table)).toEqual([
          {
            name: 'Customer É',
            phone: null,
            arrival: '2027-06-10T19:30:00Z',
            area: 'Bar & terrace',
            high_chair: true,
          },
        ]);
        await expect
          .poll(async () => (await listMessages(api.email)).at(-1)?.text)
          .toContain('name: Customer É');
      });

      test('a refused booking marks the field and keeps the input', async ({
        page,
      }) => {
        await page.getByLabel('Phone').fill('call me');

        await page.getByRole('button', { name: 'Send' }).click();

        await expect(page.getByRole('alert')).toHaveText(
          'The form was not sent. Check: phone.',
        );
        await expect(page.getByText('"phone" must be')).toBeVisible();
        await expect(page.getByLabel('Phone')).toHaveAttribute(
          'aria-invalid',
          'true',
        );
        await expect(page.getByLabel('Area')).toHaveValue('Bar & terrace');
        await expect(page.getByLabel('High chair')).toBeChecked();
      });
    },
  );
}

test('a booking that is sent again after its response was lost is stored once', async ({
  page,
  api,
  serveHostPage,
  bookingForm,
}) => {
  await page.goto(serveHostPage(bookingForm.snippet));
  await page.getByLabel('Name').fill('Customer A');
  await page.route(
    '**/embeds/*',
    route => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByRole('alert')).toContainText('Check your connection');

  await page.getByRole('button', { name: 'Send' }).click();

  await expect(page.getByRole('status')).toBeVisible();
  expect(await api.listRowValues(bookingForm.table)).toHaveLength(1);
});

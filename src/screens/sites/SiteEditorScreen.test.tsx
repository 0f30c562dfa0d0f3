import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  buildRenderError,
  buildSite,
  renderPublishingScreen,
} from '../../../test/support/publishingFixtures';
import { typeCode } from '../../../test/support/queryEditor';
import { pressButton } from '../../../test/support/screenActions';
import { setUpStubServer, StubError } from '../../../test/support/StubServer';

const server = setUpStubServer();

function renderEditor(fields = {}, options = {}) {
  server.setResponse('GET /sites', [buildSite(fields)]);
  return renderPublishingScreen('SiteEditor', server, {
    params: { siteId: 'site-1' },
    ...options,
  });
}

it('marks unpublished changes', async () => {
  await renderEditor({ status: 'published', hasUnpublishedChanges: true });

  expect(await screen.findByText('Unpublished changes')).toBeOnTheScreen();
});

it('shares the URL of a published site', async () => {
  const { services } = await renderEditor({ status: 'published' });

  await pressButton('Share');

  expect(services.sharing.shareUrl).toHaveBeenCalledWith(buildSite().url);
});

it('shows a viewer the errors of the live site', async () => {
  await renderEditor(
    { status: 'published', renderErrors: [buildRenderError()] },
    { role: 'viewer' },
  );

  expect(await screen.findByText('Unclosed section "rows".')).toBeOnTheScreen();
});

it('offers a viewer no changes', async () => {
  await renderEditor({ status: 'published' }, { role: 'viewer' });

  await screen.findByRole('button', { name: 'Open' });
  expect(
    screen.queryByRole('button', { name: /publish|Add page|More/i }),
  ).toBeNull();
});

it.each(['Publish', 'Open'])('disables %s while offline', async name => {
  const { services } = await renderEditor({ status: 'published' });
  const button = await screen.findByRole('button', { name });

  act(() => services.network.setConnected(false));

  expect(button).toBeDisabled();
});

it.each([
  ['a component', { source: 'js' }, 'JS'],
  ['a page', { componentId: null, pagePath: '/' }, 'Path'],
  ['the head HTML', { componentId: null, source: 'headHtml' }, 'Head HTML'],
])(
  'leads from a refused publish to the editor of %s',
  async (_description, fields, expectedLabel) => {
    const errors = [buildRenderError(fields)];
    server.setResponse(
      'POST /sites/site-1/publish',
      new StubError(400, 'release_refused', '', { errors }),
    );
    await renderEditor();

    await pressButton('Publish');
    await pressButton(/Unclosed section/);

    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  },
);

it('refuses an invalid address without a request', async () => {
  await renderEditor();
  await pressButton('More');
  await pressButton('Change address');

  fireEvent.changeText(await screen.findByLabelText('Address'), 'My Café');
  await pressButton('Save');

  expect(await screen.findByText(/3 to 30 lowercase/)).toBeOnTheScreen();
  expect(server.getRequests('PATCH /sites/site-1')).toEqual([]);
});

it("saves the site's CSS without sending its pages", async () => {
  server.setResponse('PATCH /sites/site-1', ({ body }) => buildSite(body));
  await renderEditor();
  await pressButton(/Site CSS/);

  await typeCode('CSS', 'body { margin: 0 }');
  await pressButton('Save');

  await screen.findByText('Saved');
  expect(server.getRequests('PATCH /sites/site-1')[0].body).toEqual({
    css: 'body { margin: 0 }',
  });
});

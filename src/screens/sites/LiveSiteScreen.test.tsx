import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildSite,
  renderPublishingScreen,
} from '../../../test/support/publishingFixtures';
import { pressButton } from '../../../test/support/screenActions';
import { setUpStubServer } from '../../../test/support/StubServer';

const server = setUpStubServer();
const site = buildSite({ status: 'published' });

async function renderLiveSite() {
  server.setResponse('GET /sites', [site]);
  const { services } = await renderPublishingScreen('LiveSite', server, {
    params: { siteId: site.id },
  });
  return { services, browser: await screen.findByLabelText('Live site') };
}

it('shows the address of the current page', async () => {
  const { browser } = await renderLiveSite();

  fireEvent(browser, 'navigate', {
    url: 'https://my-cafe.example/menu',
    canGoBack: true,
  });

  expect(screen.getByText('my-cafe.example/menu')).toBeOnTheScreen();
});

it('shows progress until the page has loaded', async () => {
  const { browser } = await renderLiveSite();
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();

  fireEvent(browser, 'progress', 1);

  expect(screen.queryByRole('progressbar')).toBeNull();
});

it("opens the site in the system's browser", async () => {
  const { services } = await renderLiveSite();

  await pressButton('Open in browser');

  expect(services.sharing.openUrl).toHaveBeenCalledWith(site.url);
});

it('loads the site again after a failure', async () => {
  const { browser } = await renderLiveSite();
  fireEvent(browser, 'error');

  await pressButton('Retry');

  expect(screen.getByLabelText('Live site')).toHaveAccessibilityValue({
    text: site.url,
  });
});

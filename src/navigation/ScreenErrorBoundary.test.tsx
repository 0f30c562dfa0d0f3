import { screen } from '@testing-library/react-native';
import { renderInSession } from '../../test/support/renderScreen';
import { pressButton } from '../../test/support/screenActions';
import { setUpStubServer } from '../../test/support/StubServer';
import { Text } from '../components/ui';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';

const server = setUpStubServer();

it('renders a failed screen again on Retry', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Screen = jest.fn(() => {
    throw new Error('Rendering failed.');
  });
  await renderInSession(
    <ScreenErrorBoundary>
      <Screen />
    </ScreenErrorBoundary>,
    { server },
  );
  await screen.findByText('This screen stopped working');
  Screen.mockImplementation(() => <Text>Recovered</Text>);

  await pressButton('Retry');

  expect(screen.getByText('Recovered')).toBeVisible();
});

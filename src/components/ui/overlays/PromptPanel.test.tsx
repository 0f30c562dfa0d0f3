import { act, fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { renderInSession } from '../../../../test/support/renderScreen';
import { pressButton } from '../../../../test/support/screenActions';
import { setUpStubServer } from '../../../../test/support/StubServer';
import { ApiError } from '../../../api/ApiError';
import { useDialogs } from '../../../hooks/useDialogs';
import { Button } from '../Button';

const OPTIONS = { title: 'Rename', label: 'Name', confirmLabel: 'Save' };

const server = setUpStubServer();

afterEach(() => jest.restoreAllMocks());

function PromptButton({ onSubmit }) {
  const { prompt } = useDialogs();
  return (
    <Button label="Open" onPress={() => prompt({ ...OPTIONS, onSubmit })} />
  );
}

async function openPrompt(onSubmit?: () => Promise<unknown>) {
  await renderInSession(<PromptButton onSubmit={onSubmit} />, { server });
  await pressButton('Open');
}

it('shows a validation message without the API’s field name', async () => {
  const error = new ApiError(400, 'invalid_request', 'Path: Too long.', {
    fields: { path: ['Too long.'] },
  });
  await openPrompt(() => Promise.reject(error));

  await pressButton('Save');

  expect(await screen.findByText('Too long.')).toBeVisible();
});

it('reports a submission that fails after the prompt was closed', async () => {
  let rejectSubmission;
  await openPrompt(
    () => new Promise((_, reject) => (rejectSubmission = reject)),
  );
  await pressButton('Save');
  await pressButton('Close');

  await act(async () =>
    rejectSubmission(new ApiError(409, 'name_in_use', 'Name in use.')),
  );

  expect(await screen.findByText('Name in use.')).toBeVisible();
});

it('stays open when the backdrop is tapped with the keyboard visible', async () => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  jest.spyOn(Keyboard, 'metrics').mockReturnValue({ height: 280 });
  await openPrompt();

  fireEvent.press(
    screen.getByTestId('sheet-backdrop', { includeHiddenElements: true }),
  );

  expect(screen.getByLabelText('Name')).toBeVisible();
});

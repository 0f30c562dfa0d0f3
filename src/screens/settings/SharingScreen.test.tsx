import { act, fireEvent, screen } from '@testing-library/react-native';
import { DATABASE_ID, USER } from '../../../test/support/appFixtures';
import { renderScreen } from '../../../test/support/renderScreen';
import { pressButton } from '../../../test/support/screenActions';
import { setUpStubServer, StubError } from '../../../test/support/StubServer';
import type { Member } from '../../api/membersApi';

const server = setUpStubServer();

const owner: Member = {
  id: 'member-1',
  databaseId: DATABASE_ID,
  userId: USER.id,
  displayName: USER.displayName,
  invitedEmail: USER.email,
  role: 'owner',
  status: 'active',
};
const editor: Member = {
  ...owner,
  id: 'member-2',
  userId: 'user-2',
  displayName: 'Client',
  invitedEmail: 'client@example.com',
  role: 'editor',
};
const invitee: Member = {
  ...editor,
  userId: null,
  displayName: null,
  role: 'viewer',
  status: 'pending',
};

function renderSharing(members: Member[]) {
  server.setResponse('GET /members', [owner, ...members]);
  return renderScreen('Sharing', { databaseId: DATABASE_ID }, { server });
}

async function inviteViewer(email: string) {
  await screen.findByText('Only you have access');
  await pressButton('Invite someone');
  fireEvent.changeText(await screen.findByLabelText('E-mail'), email);
  fireEvent.press(screen.getByRole('radio', { name: 'Viewer' }));
  await pressButton('Send invitation');
}

it('lists a sent invitation as pending', async () => {
  server.setResponse('POST /members', () => {
    server.setResponse('GET /members', [owner, invitee]);
    return invitee;
  });
  await renderSharing([]);

  await inviteViewer('client@example.com');

  expect(await screen.findByText('Invitation pending')).toBeVisible();
  expect(server.getRequests('POST /members')[0].body).toEqual({
    databaseId: DATABASE_ID,
    invitedEmail: 'client@example.com',
    role: 'viewer',
  });
});

it('shows a refused invitation under the e-mail field', async () => {
  const message = 'client@example.com is already invited.';
  server.setResponse(
    'POST /members',
    new StubError(409, 'already_member', message, {
      fields: { invitedEmail: [message] },
    }),
  );
  await renderSharing([]);

  await inviteViewer('client@example.com');

  expect(await screen.findByRole('alert')).toHaveTextContent(message);
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(
    'client@example.com',
  );
});

it('changes an editor to a viewer', async () => {
  server.setResponse('PUT /members/member-2', { ...editor, role: 'viewer' });
  await renderSharing([editor]);

  await pressButton(/Client/);
  await pressButton(/Make viewer/);

  expect(await screen.findByText('Viewer')).toBeVisible();
  expect(server.getRequests('PUT /members/member-2')[0].body).toEqual({
    role: 'viewer',
  });
});

it('revokes a member after confirmation', async () => {
  server.setResponse('DELETE /members/member-2', null);
  await renderSharing([editor]);

  await pressButton(/Client/);
  await pressButton(/Revoke access/);
  await pressButton('Revoke');

  expect(await screen.findByText('Only you have access')).toBeVisible();
});

it('resends a pending invitation', async () => {
  server.setResponse('POST /members/member-2/resend', null);
  await renderSharing([invitee]);

  await pressButton(/client@example.com/);
  await pressButton(/Resend invitation/);

  expect(await screen.findByText('Invitation sent')).toBeVisible();
});

it('disables inviting while offline', async () => {
  const { services } = await renderSharing([editor]);
  await screen.findByText('Client');

  await act(async () => services.network.setConnected(false));

  expect(screen.getByRole('button', { name: 'Invite someone' })).toBeDisabled();
});

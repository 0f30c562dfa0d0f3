import { fireEvent, screen } from '@testing-library/react-native';
import type { FakeServices } from '../fakes/createFakeServices';
import { TABLE_SCOPE } from './rowFixtures';

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

/** Reports another device's write over the app's socket. */
export function sendRowChangedEvent(services: FakeServices) {
  const event = {
    type: 'row.changed',
    ...TABLE_SCOPE,
    rowId: null,
    revision: 2,
  };
  services.network.sockets[0].listeners.onMessage(JSON.stringify(event));
}

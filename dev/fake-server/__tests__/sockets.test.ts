import { waitFor } from '@testing-library/react-native';
import { createAuthResult, createProfile, server } from 'dev/testing';
import { io } from 'socket.io-client';

it('closes the sockets when the server becomes unreachable', async () => {
  const { token } = createAuthResult(createProfile());
  const socket = io(server.url, {
    transports: ['websocket'],
    auth: { token },
    reconnection: false,
  });
  await waitFor(() => expect(socket.connected).toBe(true));

  server.setIsReachable(false);

  await waitFor(() => expect(socket.connected).toBe(false));
});

import { focusManager, onlineManager } from '@tanstack/react-query';
import { io } from 'socket.io-client';
import type { ApiClient } from '@/services/api/client';
import { ApiError } from '@/services/api/errors';
import { fetchOutcomes, markOutcomesRead } from '@/services/api/outcomes';
import type { Cursor } from '@/services/api/pagination';
import type { Outcome } from '@/services/api/types';
import type { Unsubscribe } from '@/services/types';

const REFUSED_RETRY_DELAY_MS = 15_000;

interface OutcomeSubscription {
  apiClient: ApiClient;
  apiUrl: string;
  token: string;
  /** Receives each outcome once, newest first. */
  onOutcomes(outcomes: Outcome[]): void;
  /** The backend closed the socket, as it does when the session is revoked. */
  onServerClose(): void;
}

/** After a failed request the outcomes stay unread, and the next synchronisation finds them. */
function ignoreApiError(error: unknown): void {
  if (!(error instanceof ApiError)) {
    throw error;
  }
}

/** Delivers outcomes live from the socket, and missed ones on connection and on return. */
export function subscribeToOutcomes(subscription: OutcomeSubscription): Unsubscribe {
  const { apiClient, apiUrl, token, onOutcomes, onServerClose } = subscription;
  const deliveredIds = new Set<string>();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  const socket = io(apiUrl, {
    auth: { token },
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
  });

  async function deliverOutcomes(outcomes: Outcome[]): Promise<void> {
    const newOutcomes = outcomes.filter(({ id }) => !deliveredIds.has(id));
    newOutcomes.forEach(({ id }) => deliveredIds.add(id));
    if (newOutcomes.length > 0) {
      onOutcomes(newOutcomes);
    }
    if (outcomes.length > 0) {
      await markOutcomesRead(
        apiClient,
        outcomes.map(({ id }) => id)
      );
    }
  }

  async function deliverMissedOutcomes(cursor?: Cursor): Promise<void> {
    const { items, nextCursor } = await fetchOutcomes(apiClient, { unread: true, cursor });
    await deliverOutcomes(items);
    if (nextCursor) {
      await deliverMissedOutcomes(nextCursor);
    }
  }

  function updateConnection(): void {
    if (!onlineManager.isOnline()) {
      socket.disconnect();
    } else if (focusManager.isFocused()) {
      socket.connect();
      deliverMissedOutcomes().catch(ignoreApiError);
    }
  }

  socket.on('spotting_decided', (outcome: Outcome) =>
    deliverOutcomes([outcome]).catch(ignoreApiError)
  );
  socket.on('connect', () => deliverMissedOutcomes().catch(ignoreApiError));
  socket.on('disconnect', reason => reason === 'io server disconnect' && onServerClose());
  socket.on('connect_error', () => {
    // Socket.IO retries a transport failure, but not a connection that the backend refused.
    if (!socket.active) {
      clearTimeout(retryTimer);
      retryTimer = setTimeout(updateConnection, REFUSED_RETRY_DELAY_MS);
    }
  });
  const unsubscribeFromNetwork = onlineManager.subscribe(updateConnection);
  const unsubscribeFromFocus = focusManager.subscribe(updateConnection);
  updateConnection();

  return () => {
    clearTimeout(retryTimer);
    unsubscribeFromNetwork();
    unsubscribeFromFocus();
    socket.disconnect();
  };
}

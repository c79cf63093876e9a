const SESSION_REVOKED_CLOSE_CODE = 4401;
const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30000;

/**
 * Keeps a websocket to `url` open, reconnecting with exponential backoff, until the returned
 * function is called or the session is revoked.
 * @param {object} options
 * @param {(type: string) => void} options.onEvent Events are not replayed, so `ready`, which opens
 *   each connection, means that anything may have changed.
 * @param {(token: string) => void} options.onSessionRevoked
 * @returns {() => void} Unsubscribes.
 */
export function subscribeToEvents({ url, tokenStore, createWebSocket, onEvent, onSessionRevoked }) {
  let isSubscribed = true;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let retryTimer;
  let socket;

  async function openSocket() {
    const token = await tokenStore.read();
    if (!isSubscribed || !token) {
      return;
    }
    socket = createWebSocket(url);
    socket.onopen = () => socket.send(JSON.stringify({ type: 'authenticate', token }));
    socket.onmessage = ({ data }) => {
      retryDelayMs = INITIAL_RETRY_DELAY_MS;
      if (isSubscribed) {
        onEvent(JSON.parse(data).type);
      }
    };
    socket.onclose = ({ code }) => {
      if (!isSubscribed) {
        return;
      }
      if (code === SESSION_REVOKED_CLOSE_CODE) {
        onSessionRevoked(token);
        return;
      }
      // Jitter keeps every phone from reconnecting at once after a server restart.
      retryTimer = setTimeout(openSocket, retryDelayMs * (0.5 + Math.random() / 2));
      retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
    };
  }

  openSocket();
  return () => {
    isSubscribed = false;
    clearTimeout(retryTimer);
    socket?.close();
  };
}

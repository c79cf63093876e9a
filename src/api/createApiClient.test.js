import { createApiClient } from './createApiClient';

const UNAUTHORIZED_BODY = { code: 'unauthorized', message: 'Sign in again.' };

function createClient({ token = 'token-1', isOnline = true, respond } = {}) {
  const session = { token };
  const sockets = [];
  const fetch = jest.fn(respond);
  const tokenStore = {
    read: async () => session.token,
    clear: async () => Object.assign(session, { token: null }),
  };
  const client = createApiClient({
    config: { apiUrl: 'https://api.test/' },
    tokenStore,
    connectivity: { isOnline: async () => isOnline },
    fetch,
    createWebSocket: url => {
      sockets.push({ url, send: jest.fn(), close: jest.fn() });
      return sockets.at(-1);
    },
  });
  return { client, fetch, session, sockets, tokenStore };
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

describe('requests', () => {
  it('carry the token, and a search as encoded text', async () => {
    const { client, fetch } = createClient({ respond: async () => Response.json({ items: [] }) });

    await client.searchUsers('a&b=%');

    const [request] = fetch.mock.calls[0];
    expect(request.url).toBe('https://api.test/users?handle=a%26b%3D%25');
    expect(request.headers.get('Authorization')).toBe('Bearer token-1');
  });

  it.each([
    ['offline', { isOnline: false }],
    ['unauthorized', { token: null }],
  ])('are not sent while %s', async (kind, options) => {
    const { client, fetch } = createClient(options);

    await expect(client.getAccount()).rejects.toMatchObject({ kind });
    expect(fetch).not.toHaveBeenCalled();
  });

  it('time out after 15 s', async () => {
    const respond = ({ signal }) =>
      new Promise((_, reject) => signal.addEventListener('abort', () => reject(signal.reason)));
    const onRejected = jest.fn();
    createClient({ respond }).client.getAccount().catch(onRejected);

    await jest.advanceTimersByTimeAsync(14999);
    expect(onRejected).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);

    expect(onRejected).toHaveBeenCalledWith(expect.objectContaining({ kind: 'timeout' }));
  });

  it.each([
    ['an unreachable server', 'offline', () => Promise.reject(new TypeError('Network failed'))],
    ['a proxy error page', 'unexpected', async () => new Response('<html>', { status: 502 })],
    ['a captive portal page', 'unexpected', async () => new Response('<html>', { status: 200 })],
  ])('report %s as %s and keep the token', async (_, kind, respond) => {
    const { client, session } = createClient({ respond });

    await expect(client.getAccount()).rejects.toMatchObject({ kind });
    expect(session.token).toBe('token-1');
  });

  it('keep a newer session when a 401 arrives for the one before', async () => {
    const { client, session } = createClient({
      respond: async () => {
        session.token = 'token-2';
        return Response.json(UNAUTHORIZED_BODY, { status: 401 });
      },
    });

    await expect(client.getAccount()).rejects.toMatchObject({ kind: 'refused' });
    expect(session.token).toBe('token-2');
  });

  it('keep a token that a sign-in writes while a late 401 is handled', async () => {
    const { client, session, tokenStore } = createClient({
      respond: async () => {
        tokenStore.read = async () => {
          session.token = 'token-2';
          return null;
        };
        return Response.json(UNAUTHORIZED_BODY, { status: 401 });
      },
    });

    await expect(client.getAccount()).rejects.toMatchObject({ status: 401 });
    expect(session.token).toBe('token-2');
  });
});

describe('the event stream', () => {
  async function subscribe(options) {
    const { client, sockets } = createClient(options);
    const unsubscribe = client.streamEvents({ onEvent: jest.fn(), onUnauthorized: jest.fn() });
    await jest.advanceTimersByTimeAsync(0);
    return { sockets, unsubscribe };
  }

  it('sends the token in the first message and not in the URL', async () => {
    const [socket] = (await subscribe()).sockets;

    socket.onopen();

    expect(socket.url).toBe('wss://api.test/events');
    expect(socket.send).toHaveBeenCalledWith('{"type":"authenticate","token":"token-1"}');
  });

  it('does not connect without a token', async () => {
    expect((await subscribe({ token: null })).sockets).toEqual([]);
  });

  it('doubles the delay between failed connections', async () => {
    const { sockets } = await subscribe();
    sockets[0].onclose({ code: 1006 });
    await jest.advanceTimersByTimeAsync(1000);

    sockets[1].onclose({ code: 1006 });

    await jest.advanceTimersByTimeAsync(999);
    expect(sockets).toHaveLength(2);
    await jest.advanceTimersByTimeAsync(1001);
    expect(sockets).toHaveLength(3);
  });

  it('does not reconnect after unsubscribing', async () => {
    const { sockets, unsubscribe } = await subscribe();
    sockets[0].onclose({ code: 1006 });

    unsubscribe();

    await jest.advanceTimersByTimeAsync(60000);
    expect(sockets).toHaveLength(1);
  });
});

import { ServerUnreachableError } from './apiErrors';
import { createApiClient } from './createApiClient';

const serverUrl = 'http://server.test';

function fetchUntilAborted(request: Request): Promise<Response> {
  return new Promise((_resolve, reject) => {
    request.signal.addEventListener('abort', () => reject(new Error('Aborted')));
  });
}

afterEach(() => jest.useRealTimers());

test('times out when the server does not answer', async () => {
  jest.useFakeTimers();
  const request = createApiClient({ serverUrl, fetch: fetchUntilAborted }, 'token').listMembers();

  jest.advanceTimersByTime(15_000);

  await expect(request).rejects.toThrow(ServerUnreachableError);
});

test('ends an open request when its signal aborts', async () => {
  const controller = new AbortController();
  const services = { serverUrl, fetch: fetchUntilAborted };
  const request = createApiClient(services, 'token', controller.signal).listMembers();

  controller.abort();

  await expect(request).rejects.toThrow(ServerUnreachableError);
});

test('sends no request when its signal has already aborted', async () => {
  const fetch = jest.fn(fetchUntilAborted);

  const request = createApiClient({ serverUrl, fetch }, 'token', AbortSignal.abort()).listMembers();

  await expect(request).rejects.toThrow(ServerUnreachableError);
  expect(fetch).not.toHaveBeenCalled();
});

test("reports a proxy's error page by its status", async () => {
  const fetch = async () => new Response('<h1>Bad Gateway</h1>', { status: 502 });

  const request = createApiClient({ serverUrl, fetch }, 'token').listMembers();

  await expect(request).rejects.toMatchObject({ status: 502, code: null });
});

test("rejects a captive portal's HTML page", async () => {
  const fetch = async () => new Response('<h1>Log in</h1>');

  const request = createApiClient({ serverUrl, fetch }, 'token').pullChanges('home', '');

  await expect(request).rejects.toThrow(ServerUnreachableError);
});

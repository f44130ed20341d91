import type { HttpResponse } from '@/platform/http';
import { RequestThrottle } from '@/services/sources/requestThrottle';

import { createResponse, matchUrl } from './support/InterceptedHttp';
import { createOneDriveFixture } from './support/oneDriveFixture';
import { readText } from './support/sourceText';

afterEach(() => jest.useRealTimers());

test('delivers all of 1,000 OneDrive notes when request 300 is throttled', async () => {
  const paths = Array.from({ length: 1000 }, (_, index) => `${index}.md`);
  const textsByPath = Object.fromEntries(paths.map((path) => [path, path]));
  const { source, network } = await createOneDriveFixture(textsByPath);
  network.interceptNext(matchUrl('/300.md'), () => createResponse(429, { 'retry-after': '30' }));
  jest.useFakeTimers();

  const texts = Promise.all(paths.map((path) => readText(source, path)));
  await jest.runAllTimersAsync();

  expect(await texts).toEqual(paths);
});

describe('RequestThrottle', () => {
  beforeEach(() => jest.useFakeTimers({ now: 0 }));

  /** A service that gives `responses` in order and then 200, and records when it was called. */
  function createService(...responses: HttpResponse[]) {
    const requestTimes: number[] = [];
    const sendRequest = async () => {
      requestTimes.push(Date.now());
      return responses.shift() ?? createResponse(200);
    };
    return { requestTimes, sendRequest };
  }

  test.each([
    [429, { 'retry-after': '30' }],
    [
      503,
      { 'retry-after': 'Sat, 09 Jan 2027 10:00:30 GMT', date: 'Sat, 09 Jan 2027 10:00:00 GMT' },
    ],
  ])('pauses every request after %i with %j', async (status, headers) => {
    const throttle = new RequestThrottle(8);
    const { requestTimes, sendRequest } = createService(createResponse(status, headers));

    void throttle.runRequest(sendRequest);
    await jest.advanceTimersByTimeAsync(1000);
    void throttle.runRequest(sendRequest);
    await jest.runAllTimersAsync();

    expect(requestTimes).toEqual([0, 30_000, 30_000]);
  });

  test('backs off exponentially without Retry-After, and then rejects', async () => {
    const responses = Array.from({ length: 10 }, () => createResponse(503));
    const { requestTimes, sendRequest } = createService(...responses);

    const results = Promise.allSettled([new RequestThrottle(8).runRequest(sendRequest)]);
    await jest.runAllTimersAsync();

    expect(requestTimes).toEqual([0, 1000, 3000, 7000]);
    expect(await results).toMatchObject([{ reason: { code: 'throttled' } }]);
  });

  test('rejects at once instead of waiting for an hour', async () => {
    const { sendRequest } = createService(createResponse(429, { 'retry-after': '3600' }));

    const request = new RequestThrottle(8).runRequest(sendRequest);

    await expect(request).rejects.toMatchObject({ code: 'throttled' });
  });

  test('stops waiting when the signal aborts', async () => {
    const { sendRequest } = createService(createResponse(429, { 'retry-after': '30' }));
    const controller = new AbortController();
    const request = new RequestThrottle(8).runRequest(sendRequest, controller.signal);
    await jest.advanceTimersByTimeAsync(1000);

    controller.abort();

    await expect(request).rejects.toMatchObject({ reason: 'aborted' });
  });

  test('halves the concurrency after a throttling response', async () => {
    const throttle = new RequestThrottle(8);
    void throttle.runRequest(createService(createResponse(429)).sendRequest);
    await jest.runAllTimersAsync();
    let startedCount = 0;

    for (let index = 0; index < 8; index++) {
      void throttle.runRequest(() => new Promise(() => (startedCount += 1)));
    }
    await jest.runAllTimersAsync();

    expect(startedCount).toBe(4);
  });
});

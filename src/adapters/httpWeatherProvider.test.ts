import { once } from 'node:events';
import { createServer } from 'node:http';

import { buildForecastReply } from '../../test/forecastReply';
import { createHttpWeatherProvider } from './httpWeatherProvider';

let server;

async function startServer(handleRequest) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return `http://127.0.0.1:${server.address().port}`;
}

async function requestForecast(handleRequest, signal) {
  const baseUrl = await startServer(handleRequest);
  return createHttpWeatherProvider(baseUrl).getForecast(52.52, 13.41, signal);
}

function replyWithBody(body, status = 200) {
  return jest.fn((request, response) => response.writeHead(status).end(body));
}

const VALID_BODY = JSON.stringify(buildForecastReply());

afterEach(async () => {
  server.close();
  server.closeAllConnections();
  await once(server, 'close');
});

describe('getForecast', () => {
  it('returns the forecast of a valid reply', async () => {
    const forecast = await requestForecast(replyWithBody(VALID_BODY));

    expect(forecast.current).toEqual({ temp: -3, code: 0, windKmh: 4 });
    expect(forecast.hourly).toHaveLength(240);
    expect(forecast.daily).toHaveLength(10);
  });

  it.each(['/v1', '/v1/'])(
    'sends only two rounded coordinates to the base path %s',
    async (path) => {
      const handleRequest = replyWithBody(VALID_BODY);
      const baseUrl = await startServer(handleRequest);

      await createHttpWeatherProvider(baseUrl + path).getForecast(39.7, -104.98472);

      expect(handleRequest.mock.calls[0][0].url).toBe('/v1/forecast?lat=39.70&lon=-104.98');
    },
  );

  it.each([401, 429, 500])('rejects status %i, whatever the body', async (status) => {
    await expect(requestForecast(replyWithBody(VALID_BODY, status))).rejects.toThrow(
      `received ${status}`,
    );
  });

  it.each([
    ['HTML', '<html>Sign in to this network</html>'],
    ['an empty body', ''],
    ['null', 'null'],
    ['truncated JSON', VALID_BODY.slice(0, 500)],
  ])('rejects %s', async (_, body) => {
    await expect(requestForecast(replyWithBody(body))).rejects.toThrow();
  });

  it('rejects when the connection closes before a reply', async () => {
    await expect(requestForecast((request) => request.destroy())).rejects.toThrow('fetch failed');
  });

  it('accepts a reply of exactly 1 MB', async () => {
    const forecast = await requestForecast(replyWithBody(VALID_BODY.padEnd(1_000_000)));

    expect(forecast.daily).toHaveLength(10);
  });

  it('rejects a reply over 1 MB and closes the connection before its end', async () => {
    let closeEvent;

    const forecast = requestForecast((request, response) => {
      closeEvent = once(response, 'close');
      response.write(VALID_BODY.padEnd(1_000_001));
    });

    await expect(forecast).rejects.toThrow('at most 1000000 bytes');
    await expect(closeEvent).resolves.toEqual([]);
  });

  it('rejects on abort while waiting for the headers', async () => {
    const controller = new AbortController();

    const forecast = requestForecast(() => controller.abort(), controller.signal);

    await expect(forecast).rejects.toMatchObject({ name: 'AbortError' });
  });

  it('rejects on abort while reading a body that never ends', async () => {
    const controller = new AbortController();

    const forecast = requestForecast((request, response) => {
      response.write('{"current":', () => setTimeout(() => controller.abort(), 50));
    }, controller.signal);

    await expect(forecast).rejects.toMatchObject({ name: 'AbortError' });
  });

  it('sends no request with a signal that is already aborted', async () => {
    const handleRequest = replyWithBody(VALID_BODY);

    await expect(requestForecast(handleRequest, AbortSignal.abort())).rejects.toThrow('aborted');

    expect(handleRequest).not.toHaveBeenCalled();
  });
});

describe('searchPlace', () => {
  it('finds a place without a request', async () => {
    const handleRequest = replyWithBody(VALID_BODY);
    const provider = createHttpWeatherProvider(await startServer(handleRequest));

    const [place] = await provider.searchPlace('Munich', 'de');

    expect(place.label).toBe('München');
    expect(handleRequest).not.toHaveBeenCalled();
  });
});

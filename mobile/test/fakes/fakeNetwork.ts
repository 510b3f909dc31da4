import axios, { AxiosError } from 'axios';

interface StubResponse {
  status?: number;
  body?: unknown;
}

/** Sends requests to stubs, then to the server at `serverUrl`. Any other request gets no response. */
export function createFakeNetwork(serverUrl?: string) {
  const stubs = new Map<string, (requestBody) => StubResponse | Promise<StubResponse>>();
  const reconnectListeners = new Set<() => void>();
  const requests: { route: string; body: unknown }[] = [];
  let isOnline = true;

  async function handleRequest(config) {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const requestBody = config.data && JSON.parse(config.data);
    const stub = stubs.get(route);
    if (!isOnline || !(stub || serverUrl))
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

    requests.push({ route, body: requestBody });
    if (!stub) return axios.getAdapter('http')(config);

    const { status = 200, body } = await stub(requestBody);
    const response = { status, statusText: '', data: body, headers: {}, config };
    if (status >= 400)
      throw new AxiosError('Request failed', AxiosError.ERR_BAD_RESPONSE, config, null, response);
    return response;
  }

  return {
    httpClient: axios.create({ baseURL: serverUrl, adapter: handleRequest, proxy: false }),
    requests,
    addReconnectListener(listener: () => void) {
      reconnectListeners.add(listener);
      return () => void reconnectListeners.delete(listener);
    },
    /** `route` is a method and a path, such as `POST /sync`. */
    stubRoute(
      route: string,
      createResponse: (requestBody) => StubResponse | Promise<StubResponse>,
    ) {
      stubs.set(route, createResponse);
      return () => void stubs.delete(route);
    },
    goOffline() {
      isOnline = false;
    },
    goOnline() {
      isOnline = true;
      for (const listener of reconnectListeners) listener();
    },
  };
}

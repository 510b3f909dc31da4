import axios, {
  AxiosError,
  type AxiosInstance,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

export const NETWORK_FAULTS = ['lose', 'timeout', 503, 429, 401] as const;

type NetworkFault = (typeof NETWORK_FAULTS)[number];

interface Exchange extends PromiseWithResolvers<AxiosResponse> {
  config: InternalAxiosRequestConfig;
  /** Set once the server has handled the request. */
  response?: AxiosResponse;
}

export interface SimulatedNetwork {
  httpClient: AxiosInstance;
  countExchanges(): number;
  /** Moves one held request to the server, or its response to the phone; or fails it. */
  advanceExchange(index: number, fault: NetworkFault | null): Promise<void>;
}

/** Holds every request and response until the simulation releases it, in any order. */
export function createSimulatedNetwork(serverUrl: string): SimulatedNetwork {
  const exchanges: Exchange[] = [];

  function holdRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const exchange = { config, ...Promise.withResolvers<AxiosResponse>() };
    exchanges.push(exchange);
    return exchange.promise;
  }

  return {
    httpClient: axios.create({ baseURL: serverUrl, adapter: holdRequest, proxy: false }),
    countExchanges: () => exchanges.length,
    async advanceExchange(index, fault) {
      const exchange = exchanges.at(index % exchanges.length);
      if (!exchange) return;
      const { config, response } = exchange;

      if (fault === 'timeout') {
        // The phone stops waiting, but the request can still reach the server later.
        exchange.reject(new AxiosError('Simulated timeout', AxiosError.ECONNABORTED, config));
        return;
      }
      if (fault) {
        const errorResponse =
          fault === 'lose'
            ? undefined
            : { status: fault, statusText: '', data: '', headers: {}, config };
        exchange.reject(
          new AxiosError(`Simulated fault: ${fault}`, undefined, config, null, errorResponse),
        );
      } else if (response && response.status >= 400) {
        exchange.reject(
          new AxiosError(`HTTP ${response.status}`, undefined, config, null, response),
        );
      } else if (response) {
        exchange.resolve(response);
      } else {
        // A delayed push gets 409. Any other error status fails the simulation.
        const validateStatus = (status: number): boolean => status < 300 || status === 409;
        exchange.response = await axios.getAdapter('http')({ ...config, validateStatus });
        return;
      }
      exchanges.splice(exchanges.indexOf(exchange), 1);
    },
  };
}

import type { AxiosInstance } from 'axios';

export interface Network {
  /** Has the server's address as its base URL. */
  httpClient: AxiosInstance;
  /** Returns the function that removes the listener. */
  addReconnectListener(listener: () => void): () => void;
}

import axios from 'axios';
import { addNetworkStateListener } from 'expo-network';
import type { Network } from './Network.ts';

export function createNativeNetwork(apiUrl: string): Network {
  return {
    httpClient: axios.create({ baseURL: apiUrl }),
    addReconnectListener(listener) {
      const subscription = addNetworkStateListener(({ isConnected }) => {
        if (isConnected) listener();
      });
      return () => subscription.remove();
    },
  };
}

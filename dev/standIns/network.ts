import { AxiosError } from 'axios';

import { createNetwork } from '../../src/device/createNetwork';
import { apiClient } from '../../src/services/api/client';
import { registerControls } from '../controls';

export const previewNetwork = createNetwork();

window.addEventListener('online', () => previewNetwork.setOnline(true));
window.addEventListener('offline', () => previewNetwork.setOnline(false));

apiClient.interceptors.request.use((config) => {
  if (previewNetwork.isOnline()) return config;
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
});

registerControls('Network', {
  goOffline: { label: 'Go offline', run: () => previewNetwork.setOnline(false) },
  goOnline: { label: 'Go online', run: () => previewNetwork.setOnline(true) },
});

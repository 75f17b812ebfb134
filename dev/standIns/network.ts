import { createNetwork } from '../../src/device/createNetwork';

export const previewNetwork = createNetwork();

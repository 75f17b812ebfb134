import type { QrScanner } from '../qrScanner';

export const phoneQrScanner: QrScanner = {};

// Starts the API, Expo for the phone and the browser preview.
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';

import { concurrently } from 'concurrently';

/** Returns the address at which a phone on the same network reaches this computer. */
function getLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  return lanInterface?.address ?? 'localhost';
}

if (existsSync('.env')) process.loadEnvFile('.env');

const apiPort = process.env.API_PORT || '5001';
const metroPort = process.env.METRO_PORT || '8081';
const previewPort = process.env.PREVIEW_PORT || '8082';
const lanAddress = process.env.LAN_ADDRESS || getLanAddress();
const previewUrl = `http://localhost:${previewPort}`;
const previewApiUrl = process.env.EXPO_PUBLIC_API_URL || `http://localhost:${apiPort}`;
const phoneApiUrl = process.env.EXPO_PUBLIC_API_URL || `http://${lanAddress}:${apiPort}`;
// Expo's servers are not needed for local development, and without this it fails offline.
const expoEnvironment = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

console.log(`Preview  ${previewUrl}
Phone    http://${lanAddress}:${metroPort} (open it in a development build)
API      ${phoneApiUrl}
Ctrl-C stops all three.
`);
if (!existsSync('server/.venv')) {
  console.warn('server/.venv is missing, so the API will not start. The README has the command.\n');
}

const commandInputs = [
  {
    name: 'phone',
    command: `expo start --port ${metroPort}`,
    env: {
      ...expoEnvironment,
      EXPO_PUBLIC_API_URL: phoneApiUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
    },
    // Expo shows its QR code and takes key commands only when it has the terminal.
    raw: true,
  },
  {
    name: 'preview',
    command: `expo start --web --port ${previewPort}`,
    cwd: 'dev',
    env: { ...expoEnvironment, EXPO_PUBLIC_API_URL: previewApiUrl, BROWSER: 'none' },
  },
  {
    name: 'api',
    command: '.venv/bin/python -m dev',
    cwd: 'server',
    env: {
      API_HOST: process.env.API_HOST || '0.0.0.0',
      API_PORT: apiPort,
      PREVIEW_ORIGIN: previewUrl,
    },
  },
];
const { commands, result } = concurrently(commandInputs, { successCondition: 'command-phone' });

// Ctrl-C reaches only the command that has the terminal. The API may fail without ending the rest.
const [phoneCommand, ...otherCommands] = commands;
phoneCommand?.close.subscribe(() => otherCommands.forEach((command) => command.kill()));
result.catch(() => (process.exitCode = 1));

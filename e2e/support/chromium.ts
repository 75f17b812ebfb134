import { execSync } from 'node:child_process';

/** Returns CHROMIUM_PATH, or else the path of the first Chromium on PATH. */
export function findChromium(): string {
  const command = 'command -v chromium || command -v chromium-browser || command -v google-chrome';
  return process.env.CHROMIUM_PATH || execSync(command, { encoding: 'utf8' }).trim();
}

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

export interface PythonProcess {
  /** The first line that the process printed. */
  firstLine: string;
  stop: () => Promise<void>;
}

/** Runs `python -m <args>` in the server's environment, and waits for its first line of output. */
export async function startServerModule(
  args: string[],
  env: Record<string, string> = {},
): Promise<PythonProcess> {
  const child = spawn('.venv/bin/python', ['-m', ...args], {
    cwd: path.join(__dirname, '../server'),
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const closing = once(child, 'close');
  const [firstLine] = await Promise.race([
    once(createInterface({ input: child.stdout }), 'line'),
    closing.then(([code]) => {
      throw new Error(`python -m ${args.join(' ')} exited with code ${code} before any output`);
    }),
  ]);
  return {
    firstLine,
    async stop() {
      child.kill('SIGTERM');
      await closing;
    },
  };
}

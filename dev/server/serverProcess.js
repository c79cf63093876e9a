import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

/** Builds the server into `outputDirectory` and resolves to the executable's path. */
export async function buildServer(outputDirectory, signal) {
  const executablePath = path.join(
    outputDirectory,
    process.platform === 'win32' ? 'server.exe' : 'server',
  );
  try {
    await promisify(execFile)('go', ['build', '-o', executablePath, './cmd/server'], {
      cwd: SERVER_DIRECTORY,
      signal,
    });
  } catch (error) {
    throw new Error(
      error.code === 'ENOENT'
        ? 'Go is not installed, or `go` is not on PATH. Get it from https://go.dev/dl/.'
        : `The build failed. If packages are missing, run \`go -C server mod download\`.\n${error.stderr}`,
    );
  }
  return executablePath;
}

/**
 * Runs the server until it exits or `signal` aborts, and prints its warnings and errors.
 * `onListening(apiUrl)` may be async; its rejection stops the server.
 */
export async function runServer(executablePath, { environment, signal, onListening }) {
  signal.throwIfAborted();
  const server = spawn(executablePath, { env: environment, stdio: ['ignore', 'pipe', 'pipe'] });
  const closed = once(server, 'close');
  const stopServer = () => server.kill('SIGTERM');
  signal.addEventListener('abort', stopServer);
  let errorOutput = '';
  server.stderr.on('data', chunk => {
    errorOutput += chunk;
  });

  try {
    for await (const line of createInterface({ input: server.stdout })) {
      const entry = JSON.parse(line);
      if (entry.msg === 'listening') {
        await onListening(`http://${entry.address}`);
      } else if (entry.level !== 'INFO') {
        console.error(line);
      }
    }
  } catch (error) {
    stopServer();
    server.stdout.resume();
    await closed;
    throw error;
  }

  const [exitCode] = await closed;
  if (errorOutput.includes('address already in use')) {
    throw new Error(
      `Port ${environment.PORT} is in use. Stop the program that holds it, or set PORT.`,
    );
  }
  if (exitCode !== 0) {
    throw new Error(errorOutput.trim() || 'The process was terminated by a signal.');
  }
}

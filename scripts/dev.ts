// Runs the backend and Metro for a phone on the same network. Arguments go to `expo start`.
import { spawn, type ChildProcess } from 'node:child_process';
import { createInterface } from 'node:readline';
import { APP_DIR } from './expo';

const host = process.env.HOST || '0.0.0.0';
const loopbackOnly = /^(127\.|localhost$|::1$)/.test(host);
const children: ChildProcess[] = [];

function stopAll(): void {
  for (const child of children) child.kill();
}

/** Neither is of use without the other. */
function supervise(child: ChildProcess): void {
  children.push(child);
  child.on('error', (error) => console.error(error.message));
  child.on('close', (code) => {
    process.exitCode ??= code ?? 0;
    stopAll();
  });
}

function startMetro(backendPort: string): void {
  console.log(
    loopbackOnly
      ? `\nHOST is ${host}, so only a simulator on this computer can reach the app.`
      : '\nThe backend and Metro are open to this network. Put the phone on it and scan the code below with Expo Go.',
  );
  console.log('Sign in with any e-mail address; its code shows here. Ctrl-C stops everything.\n');
  supervise(
    spawn('expo', ['start', loopbackOnly ? '--localhost' : '--lan', ...process.argv.slice(2)], {
      cwd: APP_DIR,
      stdio: 'inherit',
      env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_PORT: backendPort },
    }),
  );
}

process.on('SIGINT', stopAll).on('SIGTERM', stopAll);

const backend = spawn(process.execPath, ['dist/server/cli.js', 'server'], {
  stdio: ['ignore', 'pipe', 'inherit'],
  env: { ...process.env, HOST: host },
});
supervise(backend);
createInterface(backend.stdout).on('line', (line) => {
  console.log(line);
  // With PORT=0, only the backend knows its port.
  const port = /backend: http\S+:(\d+)/i.exec(line)?.[1];
  if (port) startMetro(port);
});

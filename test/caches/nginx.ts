import assert from 'node:assert/strict';
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmod, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { Agent, get } from 'node:https';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer, text } from 'node:stream/consumers';
import { promisify } from 'node:util';

import { retry } from 'es-toolkit';

const SHIPPED_CONFIG = new URL('../../deploy/nginx.conf', import.meta.url);

/** Stands in for a distribution's nginx.conf. It logs everything, so that the shipped file has to turn that off. */
const MAIN_CONFIG = `
  daemon off;
  pid nginx.pid;
  error_log stderr info;
  events { worker_connections 1024; }
  http {
    access_log access.log;
    ${['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map((name) => `${name}_temp_path ${name};`).join(' ')}
    include foreword.conf;
  }`;

export async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

function createCertificate(directory) {
  const command =
    'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=localhost -addext subjectAltName=IP:127.0.0.1 ' +
    '-keyout privkey.pem -out fullchain.pem';
  return promisify(execFile)('openssl', command.split(' '), { cwd: directory });
}

/** The shipped configuration with only its addresses and paths replaced. */
async function localiseConfig({ directory, port, serverPort }) {
  const replacements = {
    '127.0.0.1:8787': `127.0.0.1:${serverPort}`,
    'listen 443': `listen 127.0.0.1:${port}`,
    'listen [::]:443 ssl http2;': '',
    '/var/cache/foreword': join(directory, 'cache'),
    '/etc/foreword': directory,
  };
  let config = await readFile(SHIPPED_CONFIG, 'utf8');
  for (const [shipped, local] of Object.entries(replacements)) {
    assert.ok(config.includes(shipped), `deploy/nginx.conf does not contain "${shipped}".`);
    config = config.replaceAll(shipped, local);
  }
  return config;
}

/** Starts nginx on a free loopback port, in front of the server on `serverPort`. */
export async function startCache(serverPort) {
  const directory = await mkdtemp(join(tmpdir(), 'foreword-nginx-'));
  // When nginx is started by root, its workers run as another user.
  await chmod(directory, 0o755);
  const port = await findFreePort();
  await createCertificate(directory);
  await writeFile(join(directory, 'nginx.conf'), MAIN_CONFIG);
  await writeFile(join(directory, 'foreword.conf'), await localiseConfig({ directory, port, serverPort }));

  const nginx = spawn('nginx', ['-p', directory, '-c', 'nginx.conf', '-e', 'stderr']);
  await once(nginx, 'spawn');
  const errorLog = text(nginx.stderr);
  const agent = new Agent({ ca: await readFile(join(directory, 'fullchain.pem')), keepAlive: true, maxSockets: 100 });

  async function request(path, headers = {}) {
    const [response] = await once(get({ host: '127.0.0.1', port, path, headers, agent }), 'response');
    return { status: response.statusCode, headers: response.headers, body: await buffer(response) };
  }

  /** Resolves with everything that nginx logged. */
  async function stop() {
    agent.destroy();
    nginx.kill();
    const logs = [await errorLog, await readFile(join(directory, 'access.log'), { flag: 'a+' })];
    await rm(directory, { recursive: true });
    return logs.join('');
  }

  try {
    await retry(() => request('/health'), { retries: 100, delay: 100 });
  } catch {
    assert.fail(`nginx did not start:\n${await stop()}`);
  }
  return { request, stop };
}

import { randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { expect, test } from 'vitest';
import { expectRefusal, startWorld, tempFolder } from './support/world';

test('a request that makes no sense is refused in the one error shape', async () => {
  const { sam } = await startWorld();
  const path = `/inspections/${randomUUID()}`;
  expectRefusal(await sam.call('GET', '/nowhere'), 'not_found');
  expectRefusal(await sam.call('DELETE', path), 'not_found');
  expectRefusal(await sam.call('GET', '/files/%zz'), 'invalid');
  expectRefusal(await sam.call('GET', '/files/..%2Ftermite-report.db'), 'invalid');
  expectRefusal(await sam.call('PUT', path), 'invalid');
  expectRefusal(await sam.call('PUT', path, '{"revision":'), 'invalid', /could not read/);
  expectRefusal(await sam.call('PUT', path, '{}', 'text/plain'), 'invalid', /content type/);
  expectRefusal(await sam.call('POST', `/photos?id=${randomUUID()}`, {}), 'invalid', /content type/);
  expectRefusal(await sam.upload('../outside', Buffer.from('x')), 'invalid', /id/);
});

test('the health check and the description of every call need no session', async () => {
  const { anyone } = await startWorld();
  expect((await anyone.call('GET', '/health')).body).toEqual({ ok: true });
  const { paths } = (await anyone.call('GET', '/openapi.json')).body;
  expect(Object.keys(paths).sort()).toEqual([
    '/auth/code',
    '/auth/sign-out',
    '/auth/verify',
    '/files/{id}',
    '/health',
    '/inspections/{id}',
    '/inspections/{id}/report',
    '/inspections/{id}/submit',
    '/photos',
    '/receipts',
  ]);
  expect(Object.keys(paths['/photos'].post.requestBody.content)).toEqual(['application/octet-stream']);
  expect(Object.keys(paths['/receipts'].post.responses)).toEqual(['200', '202', 'default']);
});

test('the web app is served with its hashed assets cached, and may load nothing from elsewhere', async () => {
  const webDir = join(tempFolder(), '.hidden/node_modules/web');
  const asset = `assets/__node_modules/.store/sqlite.${'a1'.repeat(16)}.wasm`;
  mkdirSync(dirname(join(webDir, asset)), { recursive: true });
  for (const file of ['index.html', asset, '../secret']) writeFileSync(join(webDir, file), file);
  const { anyone } = await startWorld({ webDir });

  const [page, wasm] = [await anyone.call('GET', '/'), await anyone.call('GET', `/${asset}`)];
  expect([String(page.bytes), page.headers.get('cache-control')]).toEqual(['index.html', 'no-cache']);
  expect(wasm.headers.get('cache-control')).toContain('immutable');
  expect(wasm.headers.get('content-type')).toBe('application/wasm');
  const policy = page.headers.get('content-security-policy');
  expect(policy).toContain("script-src 'self' 'wasm-unsafe-eval'");
  expect(policy).not.toMatch(/http|\*|upgrade-insecure|'unsafe-eval'/);
  expectRefusal(await anyone.call('GET', '/missing.js'), 'not_found');
  expect((await anyone.call('GET', '/..%2Fsecret')).body).toHaveProperty('error.code');
});

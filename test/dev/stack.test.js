/** @jest-environment node */
import { once } from 'node:events';
import net from 'node:net';
import { assertPortsAreFree, readPorts } from '../../dev/stack/ports';
import { createSettings, replaceDatabaseName } from '../../dev/stack/settings';

const buildSettings = overrides =>
  createSettings({
    environment: { DATABASE_URL: 'postgresql:///lastloaf_dev' },
    ports: readPorts({}),
    ...overrides,
  });

describe('createSettings', () => {
  test('binds to loopback and links to the preview by default', () => {
    expect(buildSettings()).toMatchObject({
      bindHost: '127.0.0.1',
      environment: { APP_LINK_PREFIX: 'http://localhost:8080/open/' },
    });
  });

  test('gives a phone LAN addresses and app links', () => {
    expect(
      buildSettings({ lanAddress: '192.0.2.7' }).environment,
    ).toMatchObject({
      PUBLIC_URL: 'http://192.0.2.7:8000',
      PAYMENT_API_URL: 'http://192.0.2.7:8001',
      APP_LINK_PREFIX: 'lastloaf://',
    });
  });

  test.each(['postgresql://localhost', 'postgresql:///..', 'lastloaf_dev'])(
    'rejects DATABASE_URL %s',
    DATABASE_URL => {
      expect(() => buildSettings({ environment: { DATABASE_URL } })).toThrow(
        'DATABASE_URL must have the form',
      );
    },
  );
});

test.each([
  ['postgresql:///dev', 'postgresql:///other'],
  [
    'postgres://user:secret@host:5433/dev?sslmode=require',
    'postgres://user:secret@host:5433/other?sslmode=require',
  ],
])('replaceDatabaseName changes only the name in %s', (url, expectedUrl) => {
  expect(replaceDatabaseName(url, 'other')).toBe(expectedUrl);
});

test.each(['http', '0', '70000'])('readPorts rejects API_PORT=%s', API_PORT => {
  expect(() => readPorts({ API_PORT })).toThrow('API_PORT must be an integer');
});

test('assertPortsAreFree names the variable of a port in use', async () => {
  const server = net.createServer().listen(0, '127.0.0.1').unref();
  await once(server, 'listening');

  await expect(
    assertPortsAreFree({ API_PORT: server.address().port }, '127.0.0.1'),
  ).rejects.toThrow('set API_PORT in server/.env');

  server.close();
});

const { once } = require('node:events');
const net = require('node:net');
const { setTimeout: sleep } = require('node:timers/promises');
const { SetupError } = require('./SetupError');

const POLL_INTERVAL_MS = 100;

/** The default of each port, by the environment variable that overrides it. */
const DEFAULT_PORTS = {
  API_PORT: 8000,
  SANDBOX_PORT: 8001,
  MAIL_INBOX_PORT: 8002,
  SMTP_PORT: 1025,
  PREVIEW_PORT: 8080,
  METRO_PORT: 8081,
};

const readPorts = environment =>
  Object.fromEntries(
    Object.entries(DEFAULT_PORTS).map(([variable, defaultPort]) => {
      const port = Number(environment[variable] || defaultPort);
      if (!Number.isInteger(port) || port < 1 || port > 65535) {
        throw new SetupError(
          `${variable} must be an integer from 1 to 65535, not "${environment[variable]}".`,
        );
      }
      return [variable, port];
    }),
  );

const openServer = async (port, host) => {
  const server = net.createServer().listen(port, host);
  await once(server, 'listening');
  return server;
};

const closeServer = server => once(server.close(), 'close');

const assertPortsAreFree = async (ports, host) => {
  for (const [variable, port] of Object.entries(ports)) {
    const server = await openServer(port, host).catch(error => {
      throw new SetupError(
        `Cannot listen on port ${port} (${error.code}). Stop the program that uses it, or set ${variable} in server/.env.`,
      );
    });
    await closeServer(server);
  }
};

/** Returns a distinct free port for each variable of DEFAULT_PORTS. */
const findFreePorts = async () => {
  const variables = Object.keys(DEFAULT_PORTS);
  const servers = await Promise.all(
    variables.map(() => openServer(0, '127.0.0.1')),
  );
  const ports = Object.fromEntries(
    variables.map((variable, index) => [
      variable,
      servers[index].address().port,
    ]),
  );
  await Promise.all(servers.map(closeServer));
  return ports;
};

const isPortOpen = async port => {
  const socket = net.connect(port, '127.0.0.1');
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
};

/** Resolves once `port` accepts connections; rejects when `signal` aborts. */
const waitForPort = async (port, signal) => {
  while (!(await isPortOpen(port))) {
    await sleep(POLL_INTERVAL_MS, undefined, { signal });
  }
};

module.exports = { assertPortsAreFree, findFreePorts, readPorts, waitForPort };

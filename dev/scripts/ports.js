const { once } = require('node:events');
const { createServer } = require('node:net');

async function isPortInUse(port) {
  const server = createServer();
  try {
    await once(server.listen(port, '127.0.0.1'), 'listening');
    await once(server.close(), 'close');
    return false;
  } catch (error) {
    return error.code === 'EADDRINUSE';
  }
}

/** Ends this process with instructions if a server listens on one of `ports`. */
async function exitIfPortInUse(ports) {
  for (const port of ports) {
    if (await isPortInUse(port)) {
      console.error(
        `Port ${port} is in use. If "npm run dev" is running, stop it with Ctrl-C and try again.\n` +
          'To use other ports, see "Ports" in docs/development.md.',
      );
      process.exit(1);
    }
  }
}

module.exports = { exitIfPortInUse };

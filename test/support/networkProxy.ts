import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { EMULATOR_HOST } from '../fixtures/emulators';

/** Starts a TCP proxy between one app and one emulator, so that a test can break the connection. */
export async function startNetworkProxy(targetPort: number) {
  const clientSockets = new Set<Socket>();
  let isConnected = true;
  let shouldDropResponse = false;

  const server = createServer(client => {
    if (!isConnected) {
      client.destroy();
      return;
    }
    const target = connect(targetPort, EMULATOR_HOST);
    function closeSockets() {
      clientSockets.delete(client);
      client.destroy();
      target.destroy();
    }
    clientSockets.add(client);
    client.on('error', closeSockets).on('close', closeSockets).pipe(target);
    target.on('error', closeSockets).on('end', () => client.end());
    target.on('data', chunk => {
      if (shouldDropResponse) {
        shouldDropResponse = false;
        closeSockets();
      } else {
        client.write(chunk);
      }
    });
  });
  await once(server.listen(0, EMULATOR_HOST), 'listening');

  function setConnected(value: boolean) {
    isConnected = value;
    if (!isConnected) {
      clientSockets.forEach(socket => socket.destroy());
    }
  }

  return {
    port: (server.address() as AddressInfo).port,
    isConnected: () => isConnected,
    setConnected,
    dropNextResponse() {
      shouldDropResponse = true;
    },
    stop() {
      setConnected(false);
      server.close();
    },
  };
}

import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { EMULATOR_HOST } from '../fixtures/emulators';

/** Starts a TCP proxy between one app and one emulator, so that a test can break the connection. */
export async function startNetworkProxy(targetPort: number) {
  const clientSockets = new Set<Socket>();
  let isConnected = true;
  /** The next request that contains this text loses its response. */
  let requestFilter: string | null = null;

  const server = createServer(client => {
    if (!isConnected) {
      client.destroy();
      return;
    }
    const target = connect(targetPort, EMULATOR_HOST);
    let shouldDropResponse = false;
    function closeSockets() {
      clientSockets.delete(client);
      client.destroy();
      target.destroy();
    }
    clientSockets.add(client);
    client.on('error', closeSockets).on('close', closeSockets).pipe(target);
    target.on('error', closeSockets).on('end', () => client.end());
    client.on('data', chunk => {
      if (requestFilter !== null && chunk.includes(requestFilter)) {
        requestFilter = null;
        shouldDropResponse = true;
      }
    });
    target.on('data', chunk => {
      if (shouldDropResponse) {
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
    dropNextResponse(requestText = '') {
      requestFilter = requestText;
    },
    stop() {
      setConnected(false);
      server.close();
    },
  };
}

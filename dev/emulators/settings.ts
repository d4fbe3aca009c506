/** The `demo-` prefix makes the Firebase CLI refuse every production service. */
export const EMULATOR_PROJECT_ID = 'demo-mohona';

/** Returns the ports of one development environment. Environments differ by `offset`. */
export function getPorts(offset: number) {
  return {
    auth: 9099 + offset,
    firestore: 8080 + offset,
    firestoreWebSocket: 9150 + offset,
    functions: 5001 + offset,
    eventarc: 9299 + offset,
    tasks: 9499 + offset,
    hub: 4400 + offset,
    logging: 4500 + offset,
    smsGateway: 2525 + offset,
    metro: 8081 + offset,
    preview: 5173 + offset,
  };
}

export type Ports = ReturnType<typeof getPorts>;

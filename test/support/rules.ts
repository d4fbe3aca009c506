import { readFileSync } from 'node:fs';
import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  getFirestore,
  writeBatch,
  deleteDoc,
  doc,
  getDoc,
  setDoc,
  setLogLevel,
  updateDoc,
  type DocumentData,
  type Firestore,
} from 'firebase/firestore';
import { EMULATOR_HOST, ports } from '../../dev/emulators/environment';

/** Not the app's project, so that no Cloud Function is triggered. */
const PROJECT_ID = 'demo-mohona-rules';

/** Each actor's uid is its name. */
const ACTORS = ['guest', 'owner', 'resident', 'moderator', 'agent'] as const;
export type Actor = (typeof ACTORS)[number];

const OPERATIONS = ['read', 'create', 'update', 'delete'] as const;
type Operation = (typeof OPERATIONS)[number];

const ACTOR_DOCUMENTS = {
  'users/owner': { role: 'resident', accountState: 'active' },
  'users/resident': { role: 'resident', accountState: 'active' },
  'users/moderator': { role: 'moderator', accountState: 'active' },
  'users/agent': { role: 'support', accountState: 'active' },
};

// The emulator's `owner` token bypasses the rules.
const adminFirestore = getFirestore(initializeApp({ projectId: PROJECT_ID }));
connectFirestoreEmulator(adminFirestore, EMULATOR_HOST, ports.firestore, {
  mockUserToken: 'owner',
});

let environment: RulesTestEnvironment;
const firestoreByActor = new Map<Actor, Firestore>();

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: PROJECT_ID,
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
  for (const actor of ACTORS) {
    const context =
      actor === 'guest'
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(actor);
    firestoreByActor.set(actor, context.firestore() as unknown as Firestore);
  }
});

beforeEach(async () => {
  await environment.clearFirestore();
  await seedDocuments(ACTOR_DOCUMENTS);
});

afterAll(() =>
  Promise.all([environment.cleanup(), deleteApp(adminFirestore.app)]),
);

export function getFirestoreAs(actor: Actor): Firestore {
  return firestoreByActor.get(actor)!;
}

/** Writes documents, keyed by path, with the rules disabled. Merges into existing ones. */
export function seedDocuments(
  documents: Record<string, DocumentData>,
): Promise<void> {
  const batch = writeBatch(adminFirestore);
  for (const [path, data] of Object.entries(documents)) {
    batch.set(doc(adminFirestore, path), data, { merge: true });
  }
  return batch.commit();
}

interface AccessMatrix {
  path: string;
  /** A valid document. */
  data?: DocumentData;
  /** A valid change to `data`. */
  update?: DocumentData;
  /** Other documents that the rule reads, keyed by path. */
  relatedDocuments?: Record<string, DocumentData>;
  /** Every actor and operation that is not listed must be denied. */
  allowed: Partial<Record<Operation, readonly Actor[]>>;
}

export const EVERYONE = ACTORS;

/** Defines one test for each actor and operation on the document at `path`. */
export function describeAccess({
  path,
  data = { ownerId: 'owner' },
  update = { isChanged: true },
  relatedDocuments = {},
  allowed,
}: AccessMatrix): void {
  function performOperation(
    actor: Actor,
    operation: Operation,
  ): Promise<unknown> {
    const reference = doc(getFirestoreAs(actor), path);
    switch (operation) {
      case 'read':
        return getDoc(reference);
      case 'create':
        return setDoc(reference, data);
      case 'update':
        return updateDoc(reference, update);
      case 'delete':
        return deleteDoc(reference);
    }
  }

  describe(`access to ${path}`, () => {
    for (const operation of OPERATIONS) {
      for (const actor of ACTORS) {
        const isAllowed = allowed[operation]?.includes(actor);
        it(`${isAllowed ? 'allows' : 'denies'} ${operation} by ${actor}`, async () => {
          await seedDocuments({
            ...relatedDocuments,
            ...(operation !== 'create' && { [path]: data }),
          });
          const assertOutcome = isAllowed ? assertSucceeds : assertFails;
          await assertOutcome(performOperation(actor, operation));
        });
      }
    }
  });
}

import { resetEmulators } from '../../dev/emulators/reset';
import { db } from '../../functions/src/core/admin';

beforeEach(resetEmulators);
afterAll(() => db.terminate());

import { setGlobalOptions } from 'firebase-functions/options';
import { FUNCTIONS_REGION } from '../../../src/domain/callables/contract';

setGlobalOptions({
  region: FUNCTIONS_REGION,
  memory: '512MiB',
  maxInstances: 10,
});

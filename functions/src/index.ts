import './core/globalOptions';
import { onSchedule } from 'firebase-functions/scheduler';
import type { Endpoint } from '../../src/domain/callables/contract';
import { createEndpoint } from './core/endpoint';
import { SECRETS } from './core/settings';
import { callables } from './features';
import { runMaintenance } from './maintenance/runMaintenance';

export * from './deletion';
export * from './notifications';
export * from './messages';
export * from './listingIndex';
export * from './photos';

function getCallables(endpoint: Endpoint) {
  return callables.filter(callable => callable.contract.endpoint === endpoint);
}

export const api = createEndpoint(getCallables('api'), {
  secrets: SECRETS,
  concurrency: 40,
});

export const photoApi = createEndpoint(getCallables('photoApi'), {
  memory: '1GiB',
  concurrency: 4,
  maxInstances: 5,
});

export const maintenance = onSchedule(
  {
    schedule: 'every 5 minutes',
    timeZone: 'Asia/Dhaka',
    secrets: SECRETS,
    memory: '1GiB',
    maxInstances: 1,
    timeoutSeconds: 280,
    // The next run is the retry.
    retryCount: 0,
  },
  () => runMaintenance(Date.now()),
);

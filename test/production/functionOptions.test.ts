import * as deployedFunctions from '../../functions/src';
import { FUNCTIONS_REGION } from '../../src/domain/callables/contract';

it.each(Object.entries(deployedFunctions))(
  'deploys %s with a region, memory and an instance cap',
  (_name, { __endpoint }) => {
    expect(__endpoint).toMatchObject({
      region: [FUNCTIONS_REGION],
      availableMemoryMb: expect.any(Number),
      maxInstances: expect.any(Number),
    });
  },
);

import {
  getBloodRequestContract,
  listBloodRequestsContract,
} from '../../domain/blood/contracts';

/** The callables whose results contain blood requests. */
export const REQUEST_CONTRACTS = [
  getBloodRequestContract,
  listBloodRequestsContract,
];

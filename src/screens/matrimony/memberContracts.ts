import {
  browseMembersContract,
  getMemberContract,
  listInterestsContract,
} from '../../domain/matrimony/contracts';

export const MEMBER_LIST_CONTRACTS = [
  browseMembersContract,
  listInterestsContract,
];

/** The callables whose results contain members. */
export const MEMBER_CONTRACTS = [...MEMBER_LIST_CONTRACTS, getMemberContract];

import type { InfiniteData } from '@tanstack/react-query';
import type { Page } from '../../domain/callables/paging';
import {
  getInterestQuotaContract,
  getMemberContract,
  updateInterestContract,
  type Member,
} from '../../domain/matrimony/contracts';
import { useCallableMutation } from '../../hooks/useCallable';
import { useRuntime } from '../../hooks/useRuntime';
import { MEMBER_CONTRACTS, MEMBER_LIST_CONTRACTS } from './memberContracts';

/** Updates the member's loaded cards in place, so that an accepted card shows the phone at once. */
export function useInterestMutation() {
  const { queryClient } = useRuntime();

  function updateCachedMember(member: Member) {
    const replaceMember = (page: Page<Member>) => ({
      ...page,
      items: page.items.map(item => (item.id === member.id ? member : item)),
    });
    queryClient.setQueryData(
      [getMemberContract.name, { memberId: member.id }],
      member,
    );
    for (const { name } of MEMBER_LIST_CONTRACTS) {
      queryClient.setQueriesData<InfiniteData<Page<Member>>>(
        { queryKey: [name] },
        data => data && { ...data, pages: data.pages.map(replaceMember) },
      );
      void queryClient.invalidateQueries({
        queryKey: [name],
        refetchType: 'none',
      });
    }
  }

  return useCallableMutation(updateInterestContract, {
    invalidates: [getInterestQuotaContract],
    onSuccess: updateCachedMember,
    onError() {
      MEMBER_CONTRACTS.forEach(({ name }) =>
        queryClient.invalidateQueries({ queryKey: [name] }),
      );
    },
  });
}

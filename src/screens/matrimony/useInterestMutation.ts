import type { InfiniteData } from '@tanstack/react-query';
import type { Page } from '../../domain/callables/paging';
import {
  browseMembersContract,
  getInterestQuotaContract,
  getMemberContract,
  listInterestsContract,
  updateInterestContract,
  type Member,
} from '../../domain/matrimony/contracts';
import { useCallableMutation } from '../../hooks/useCallable';
import { useDialogs } from '../../hooks/useDialogs';
import { useRuntime } from '../../hooks/useRuntime';

const LIST_CONTRACTS = [browseMembersContract, listInterestsContract];

/** The callables whose results contain members. */
export const MEMBER_CONTRACTS = [...LIST_CONTRACTS, getMemberContract];

/** Updates the member's loaded cards in place, so that an accepted card shows the phone at once. */
export function useInterestMutation(successMessage: string) {
  const { queryClient } = useRuntime();
  const { showError, showToast } = useDialogs();

  function updateCachedMember(member: Member) {
    const replaceMember = (page: Page<Member>) => ({
      ...page,
      items: page.items.map(item => (item.id === member.id ? member : item)),
    });
    queryClient.setQueryData(
      [getMemberContract.name, { memberId: member.id }],
      member,
    );
    for (const { name } of LIST_CONTRACTS) {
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
    onSuccess(member) {
      updateCachedMember(member);
      showToast(successMessage);
    },
    onError(error) {
      showError(error);
      MEMBER_CONTRACTS.forEach(({ name }) =>
        queryClient.invalidateQueries({ queryKey: [name] }),
      );
    },
  });
}

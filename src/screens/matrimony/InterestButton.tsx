import { Button } from '../../components/Button';
import type { Member } from '../../domain/matrimony/contracts';
import type { InterestAction } from '../../domain/matrimony/interest';
import { useAction } from '../../hooks/useAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useFormatter } from '../../i18n/useFormatter';
import { useInterestMutation } from './useInterestMutation';

const APPEARANCES = {
  send: { icon: 'heart' },
  accept: { fill: true },
  decline: { variant: 'secondary', fill: true },
  withdraw: { variant: 'secondary' },
} as const;

export function InterestButton({
  member,
  action,
}: {
  member: Member;
  action: InterestAction;
}) {
  const { t } = useFormatter();
  const isOnline = useIsOnline();
  const { performAction, isPending } = useAction(
    useInterestMutation(),
    t(`matrimony.interest.${action}.done`),
  );
  const label = t(`matrimony.interest.${action}.action`);
  const confirmation =
    action === 'send'
      ? undefined
      : {
          title: t(`matrimony.interest.${action}.title`),
          message: t(`matrimony.interest.${action}.message`, {
            name: member.displayName,
          }),
          confirmLabel: t(`matrimony.interest.${action}.confirm`),
          isDestructive: action !== 'accept',
        };

  return (
    <Button
      {...APPEARANCES[action]}
      label={label}
      accessibilityLabel={`${label}: ${member.displayName}`}
      isCompact
      isLoading={isPending}
      isDisabled={!isOnline}
      onPress={() =>
        performAction({ memberId: member.id, action }, confirmation)
      }
    />
  );
}

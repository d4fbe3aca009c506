import { useState } from 'react';
import { Button } from '../../components/Button';
import {
  getListingReviewContract,
  listModerationHistoryContract,
} from '../../domain/moderation/contracts';
import { suspendAccountContract } from '../../domain/suspension/contracts';
import { useCallableMutation } from '../../hooks/useCallable';
import { useDialogs } from '../../hooks/useDialogs';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useFormatter } from '../../i18n/useFormatter';
import { ReasonSheet } from '../common/ReasonSheet';

interface SuspendButtonProps {
  userId: string;
  name: string;
  label: string;
  variant: 'danger' | 'dangerLink';
}

export function SuspendButton({
  userId,
  name,
  label,
  variant,
}: SuspendButtonProps) {
  const { t } = useFormatter();
  const { showToast } = useDialogs();
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const suspension = useCallableMutation(suspendAccountContract, {
    invalidates: [getListingReviewContract, listModerationHistoryContract],
    onSuccess: () => showToast(t('moderation.suspension.done')),
  });
  return (
    <>
      <Button
        label={label}
        variant={variant}
        isCompact
        fill
        isDisabled={!isOnline}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ReasonSheet
          title={t('moderation.suspension.title', { name })}
          message={t('moderation.suspension.message')}
          presets={t('moderation.suspension.presets', { returnObjects: true })}
          submitLabel={t('moderation.suspension.submit')}
          onSubmit={reason => suspension.mutateAsync({ userId, reason })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

import { useState } from 'react';
import { ActionRow } from '../../components/ActionRow';
import { listBlocksContract } from '../../domain/blocks/contracts';
import {
  blockMemberContract,
  reportMemberContract,
  type Member,
} from '../../domain/matrimony/contracts';
import { useCallableMutation } from '../../hooks/useCallable';
import { useDialogs } from '../../hooks/useDialogs';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ReasonSheet } from '../common/ReasonSheet';
import { MEMBER_CONTRACTS } from './memberContracts';

export function SafetyActions({ member }: { member: Member }) {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  const { requestConfirmation, showError, showToast } = useDialogs();
  const [isReporting, setIsReporting] = useState(false);
  const block = useCallableMutation(blockMemberContract, {
    invalidates: [listBlocksContract, ...MEMBER_CONTRACTS],
    onSuccess: () => showToast(t('matrimony.block.done')),
    onError: showError,
  });
  const report = useCallableMutation(reportMemberContract, {
    onSuccess: () => showToast(t('matrimony.report.done')),
  });

  async function blockMember() {
    const isConfirmed = await requestConfirmation({
      title: t('matrimony.block.title'),
      message: t('matrimony.block.message', { name: member.displayName }),
      confirmLabel: t('matrimony.block.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      block.mutate(
        { memberId: member.id },
        { onSuccess: () => navigation.goBack() },
      );
    }
  }

  return (
    <>
      <ActionRow
        actions={[
          {
            icon: 'flag-outline',
            label: t('matrimony.report.action'),
            onPress: () => setIsReporting(true),
          },
          {
            icon: 'ban-outline',
            label: t('matrimony.block.action'),
            onPress: blockMember,
          },
        ]}
      />
      {isReporting && (
        <ReasonSheet
          title={t('matrimony.report.title')}
          message={t('matrimony.report.message')}
          presets={t('matrimony.report.presets', { returnObjects: true })}
          submitLabel={t('matrimony.report.submit')}
          onSubmit={reason =>
            report.mutateAsync({ memberId: member.id, reason })
          }
          onClose={() => setIsReporting(false)}
        />
      )}
    </>
  );
}

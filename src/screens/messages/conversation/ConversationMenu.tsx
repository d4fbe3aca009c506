import { useState } from 'react';
import { IconButton } from '../../../components/IconButton';
import { MenuGroup, MenuRow } from '../../../components/Menu';
import { Sheet } from '../../../components/Sheet';
import { reportPartnerContract } from '../../../domain/messages/contracts';
import type { Thread } from '../../../domain/messages/thread';
import { useCallableMutation } from '../../../hooks/useCallable';
import { useDialogs } from '../../../hooks/useDialogs';
import { useRequireAccount } from '../../../hooks/useRequireAccount';
import { useFormatter } from '../../../i18n/useFormatter';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { ReasonSheet } from '../../common/ReasonSheet';
import { usePartnerBlock } from './usePartnerBlock';

interface ReportSheetProps {
  threadId: string;
  onClose(): void;
}

function ReportSheet({ threadId, onClose }: ReportSheetProps) {
  const { t } = useFormatter();
  const { showToast } = useDialogs();
  const report = useCallableMutation(reportPartnerContract, {
    onSuccess: () => showToast(t('messages.report.sent')),
  });
  return (
    <ReasonSheet
      title={t('messages.report.action')}
      message={t('messages.report.hint')}
      presets={t('messages.report.presets', { returnObjects: true })}
      submitLabel={t('messages.report.submit')}
      onSubmit={reason => report.mutateAsync({ threadId, reason })}
      onClose={onClose}
    />
  );
}

interface ConversationMenuProps {
  thread: Thread;
  isPartnerBlocked: boolean;
}

/** The header button of a direct thread, and the actions behind it. */
export function ConversationMenu({
  thread: { id: threadId, listingId },
  isPartnerBlocked,
}: ConversationMenuProps) {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  const requireAccount = useRequireAccount();
  const { toggleBlock, isPending } = usePartnerBlock(
    threadId,
    isPartnerBlocked,
  );
  const [openSheet, setOpenSheet] = useState<'menu' | 'report' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  async function startReport() {
    closeSheet();
    if (await requireAccount({ needsPhone: true })) {
      setOpenSheet('report');
    }
  }

  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        label={t('messages.conversation.options')}
        isLoading={isPending}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <Sheet title={t('messages.conversation.options')} onClose={closeSheet}>
          <MenuGroup>
            {listingId !== null && (
              <MenuRow
                icon="storefront"
                tone="amber"
                label={t('messages.conversation.viewListing')}
                onPress={() => {
                  closeSheet();
                  navigation.navigate('ListingDetail', { listingId });
                }}
              />
            )}
            <MenuRow
              icon="ban"
              tone="neutral"
              label={t(
                isPartnerBlocked
                  ? 'messages.block.unblock'
                  : 'messages.block.action',
              )}
              onPress={() => {
                closeSheet();
                toggleBlock();
              }}
            />
            <MenuRow
              icon="flag"
              tone="red"
              label={t('messages.report.action')}
              onPress={startReport}
            />
          </MenuGroup>
        </Sheet>
      )}
      {openSheet === 'report' && (
        <ReportSheet threadId={threadId} onClose={closeSheet} />
      )}
    </>
  );
}

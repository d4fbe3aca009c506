import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { ScrollContent } from '../../../components/ScrollContent';
import { SectionHeader } from '../../../components/SectionHeader';
import type { ThreadSubject } from '../../../domain/messages/thread';
import { useFormatter } from '../../../i18n/useFormatter';
import { CommonQuestions } from '../support/CommonQuestions';

interface ConversationIntroProps {
  kind: ThreadSubject['kind'];
  isPartnerOffline: boolean;
}

/** Fills a conversation that has no message yet. */
export function ConversationIntro({
  kind,
  isPartnerOffline,
}: ConversationIntroProps) {
  const { t } = useFormatter();
  if (kind === 'support' && isPartnerOffline) {
    return (
      <ScrollContent>
        <Notice
          icon="moon-outline"
          message={t('messages.support.noAgentOnline')}
        />
        <SectionHeader title={t('messages.support.commonQuestions')} />
        <CommonQuestions />
      </ScrollContent>
    );
  }
  return (
    <ScrollContent>
      <EmptyState
        icon="chatbubbles"
        title={t(`messages.intro.${kind}.title`)}
        message={t(`messages.intro.${kind}.hint`)}
      />
      <Notice
        icon="shield-checkmark-outline"
        message={t(`messages.intro.${kind}.safety`)}
      />
    </ScrollContent>
  );
}

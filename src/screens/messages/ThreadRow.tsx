import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { CountBadge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { SummaryRow } from '../../components/SummaryRow';
import { getThreadSide, type Thread } from '../../domain/messages/thread';
import { useNow } from '../../hooks/useNow';
import { joinDetails } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { getPartnerName } from './getPartnerName';
import { PartnerAvatar } from './PartnerAvatar';

interface ThreadRowProps {
  thread: Thread;
  viewerId: string;
  /** Further lines below the last message. */
  children?: ReactNode;
}

export function ThreadRow({ thread, viewerId, children }: ThreadRowProps) {
  const { t, formatTimeAgo } = useFormatter();
  const navigation = useAppNavigation();
  const now = useNow();
  const side = getThreadSide(thread, viewerId);
  const unreadCount = thread.unreadCounts[side];
  const body = thread.lastMessage?.body.replace(/\s+/g, ' ') ?? '';

  return (
    <Card>
      <SummaryRow
        leading={<PartnerAvatar heading={thread} viewerSide={side} />}
        title={getPartnerName(thread, side, t)}
        subtitle={joinDetails(
          side === 'responder' && thread.listingTitle,
          thread.lastAt !== null && formatTimeAgo(thread.lastAt, now),
        )}
        onPress={() =>
          navigation.navigate('Conversation', { threadId: thread.id })
        }
      >
        <Row>
          <Column fill>
            <AppText
              variant={unreadCount > 0 ? 'label' : 'small'}
              color={unreadCount > 0 ? 'text' : 'textSecondary'}
              numberOfLines={1}
            >
              {thread.lastMessage?.senderId === viewerId
                ? t('messages.list.ownMessage', { body })
                : body}
            </AppText>
          </Column>
          <CountBadge count={unreadCount} />
        </Row>
        {children}
      </SummaryRow>
    </Card>
  );
}

import { AppText } from '../../../components/AppText';
import { Column, Row } from '../../../components/Layout';
import type { PresenceStatus } from '../../../domain/messages/presence';
import { joinDetails } from '../../../i18n/formatter';
import { useFormatter } from '../../../i18n/useFormatter';
import { getPartnerName } from '../getPartnerName';
import { PartnerAvatar } from '../PartnerAvatar';
import type { ConversationTarget } from './conversationTarget';

interface ConversationHeaderProps {
  target: ConversationTarget;
  partnerStatus: PresenceStatus | null;
}

export function ConversationHeader({
  target: { subject, thread, side },
  partnerStatus,
}: ConversationHeaderProps) {
  const { t } = useFormatter();
  const heading = thread ?? subject;
  const isPresent = partnerStatus === 'online' || partnerStatus === 'typing';
  const subtitle = joinDetails(
    isPresent && t(`messages.presence.${partnerStatus}`),
    side === 'responder' && heading.listingTitle,
  );
  return (
    <Row>
      <PartnerAvatar heading={heading} viewerSide={side} size={40} />
      <Column fill>
        <AppText role="heading" variant="subheading" numberOfLines={1}>
          {getPartnerName(heading, side, t)}
        </AppText>
        {!!subtitle && (
          <AppText
            aria-live="polite"
            variant="caption"
            color={isPresent ? 'success' : 'textCaption'}
            numberOfLines={1}
          >
            {subtitle}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

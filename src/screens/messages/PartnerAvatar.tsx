import { Avatar } from '../../components/Avatar';
import { IconTile } from '../../components/IconTile';
import type { ThreadSide } from '../../domain/messages/message';
import { getCategoryAppearance, useCategory } from '../../hooks/useDirectory';
import type { ThreadHeading } from './getPartnerName';

interface PartnerAvatarProps {
  heading: ThreadHeading;
  viewerSide: ThreadSide;
  size?: number;
}

export function PartnerAvatar({
  heading,
  viewerSide,
  size,
}: PartnerAvatarProps) {
  const category = useCategory(heading.categoryId);
  if (viewerSide === 'responder' && heading.residentName) {
    return <Avatar name={heading.residentName} tone="sky" size={size} />;
  }
  if (viewerSide === 'resident' && heading.kind === 'support') {
    return <IconTile icon="headset" tone="amber" size={size} isRound />;
  }
  if (viewerSide === 'resident' && heading.providerId) {
    return (
      <IconTile {...getCategoryAppearance(category)} size={size} isRound />
    );
  }
  return <IconTile icon="person" tone="neutral" size={size} isRound />;
}

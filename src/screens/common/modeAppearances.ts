import type { IconAppearance } from '../../components/IconTile';
import type { TransportMode } from '../../domain/schedules/schedule';

export const MODE_APPEARANCES: Record<TransportMode, IconAppearance> = {
  train: { icon: 'train', tone: 'violet' },
  bus: { icon: 'bus', tone: 'green' },
  launch: { icon: 'boat', tone: 'sky' },
};

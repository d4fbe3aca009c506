import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { SummaryRow } from '../../components/SummaryRow';
import type { Departure } from '../../domain/schedules/schedule';
import { joinDetails } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/useFormatter';
import { MODE_APPEARANCES } from '../common/modeAppearances';

interface DepartureCardProps {
  departure: Departure;
  onPress?(): void;
  /** Further lines below the route. */
  children?: ReactNode;
}

export function DepartureCard({
  departure,
  onPress,
  children,
}: DepartureCardProps) {
  const { formatText, formatTime } = useFormatter();
  const [firstTime] = departure.times;
  return (
    <Card>
      <SummaryRow
        leading={<IconTile {...MODE_APPEARANCES[departure.mode]} />}
        title={formatText(departure.operator, departure.operatorEn)}
        subtitle={joinDetails(
          formatText(departure.routeName, departure.routeNameEn),
          firstTime && formatTime(firstTime),
        )}
        hasChevron={!!onPress}
        onPress={onPress}
      >
        {children}
      </SummaryRow>
    </Card>
  );
}

import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { SectionHeader } from '../../components/SectionHeader';
import { SummaryRow } from '../../components/SummaryRow';
import type { Listing } from '../../domain/listings/listing';
import { getCategoryAppearance, useCategory } from '../../hooks/useDirectory';
import { joinDetails } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/useFormatter';
import { Thumbnail } from '../common/Photo';

const STEPS = [
  { name: 'receiveCode', icon: 'chatbox-ellipses', tone: 'blue' },
  { name: 'enterCode', icon: 'keypad', tone: 'violet' },
  { name: 'manageListing', icon: 'storefront', tone: 'amber' },
] as const;

export function ClaimOverview({ listing }: { listing: Listing }) {
  const { t, formatArea, formatName, formatPhone } = useFormatter();
  const category = useCategory(listing.categoryId);
  return (
    <>
      <Card>
        <SummaryRow
          leading={
            <Thumbnail
              photoId={listing.photos[0]}
              size={56}
              {...getCategoryAppearance(category)}
            />
          }
          title={listing.title}
          subtitle={joinDetails(
            category && formatName(category),
            formatArea(listing.area),
          )}
        />
      </Card>
      <SectionHeader title={t('claims.stepsTitle')} />
      {STEPS.map(({ name, ...appearance }) => (
        <SummaryRow
          key={name}
          leading={<IconTile {...appearance} size={44} isRound />}
          title={t(`claims.steps.${name}.title`, {
            phone: formatPhone(listing.phone),
          })}
          subtitle={t(`claims.steps.${name}.hint`)}
        />
      ))}
    </>
  );
}

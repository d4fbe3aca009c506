import { LinkCard } from '../../components/LinkCard';
import { MenuGroup, MenuRow } from '../../components/Menu';
import type { Place } from '../../domain/places/place';
import type { Shortcuts } from '../../domain/search/shortcutSearch';
import { useLocationText } from '../../hooks/useLocation';
import { joinDetails } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ContactRow, PhoneRow } from '../common/ContactRow';
import { useCategoryTile } from '../common/useCategoryTile';
import { useFeatureLinks } from './useFeatureLinks';

function PlaceLink({ place }: { place: Place }) {
  const { t, formatName } = useFormatter();
  const navigation = useAppNavigation();
  return (
    <LinkCard
      icon="map"
      tone="sky"
      title={formatName(place)}
      subtitle={joinDetails(t('search.place'), useLocationText(place))}
      onPress={() => navigation.navigate('PlaceDetail', { placeId: place.id })}
    />
  );
}

export function ShortcutList({ shortcuts }: { shortcuts: Shortcuts }) {
  const { t } = useFormatter();
  const createCategoryTile = useCategoryTile();
  const links = [
    ...useFeatureLinks(shortcuts.featureIds),
    ...shortcuts.categories.map(category => ({
      ...createCategoryTile(category),
      value: t('common.seeAll'),
    })),
  ];
  return (
    <>
      {links.length > 0 && (
        <MenuGroup>
          {links.map(({ key, ...link }) => (
            <MenuRow key={key} {...link} />
          ))}
        </MenuGroup>
      )}
      {shortcuts.contacts.map(contact => (
        <ContactRow key={contact.id} contact={contact} />
      ))}
      {shortcuts.helplines.map(helpline => (
        <PhoneRow key={helpline.phone} contact={helpline} />
      ))}
      {shortcuts.places.map(place => (
        <PlaceLink key={place.id} place={place} />
      ))}
    </>
  );
}

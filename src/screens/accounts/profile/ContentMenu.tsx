import { MenuGroup, MenuRow } from '../../../components/Menu';
import { useFormatter } from '../../../i18n/useFormatter';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

export function ContentMenu({ isSignedIn }: { isSignedIn: boolean }) {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  return (
    <MenuGroup title={t('accounts.menu.content')}>
      {isSignedIn && (
        <MenuRow
          icon="storefront"
          tone="amber"
          label={t('posting.mine.title')}
          onPress={() => navigation.navigate('MyListings')}
        />
      )}
      <MenuRow
        icon="add-circle"
        tone="green"
        label={t('accounts.menu.postListing')}
        onPress={() => navigation.navigate('ListingEditor')}
      />
      <MenuRow
        icon="bookmark"
        tone="blue"
        label={t('services.bookmarks')}
        onPress={() => navigation.navigate('Bookmarks')}
      />
      {isSignedIn && (
        <>
          <MenuRow
            icon="water"
            tone="red"
            label={t('accounts.menu.donorProfile')}
            onPress={() => navigation.navigate('Blood', { tab: 'profile' })}
          />
          <MenuRow
            icon="heart"
            tone="pink"
            label={t('accounts.menu.matrimonyProfile')}
            onPress={() => navigation.navigate('Matrimony', { tab: 'profile' })}
          />
        </>
      )}
    </MenuGroup>
  );
}

import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '../../components/Layout';
import { LinkCard } from '../../components/LinkCard';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { colors, radii, spacing } from '../../config/theme';
import { getUpcomingEvents } from '../../domain/events/timing';
import { useReferenceData } from '../../hooks/useDirectory';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { EventRow } from '../common/EventRow';
import { OfflineBanner } from '../common/OfflineBanner';
import { PostListingCard } from '../common/PostListingCard';
import { EmergencyButton } from './EmergencyButton';
import { HomeHeader } from './HomeHeader';
import { HomeTiles } from './HomeTiles';

const UPCOMING_EVENT_COUNT = 3;

export function HomeScreen() {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  const topInset = useSafeAreaInsets().top;
  const isOnline = useIsOnline();
  const events = useReferenceData('events');
  const upcomingEvents = getUpcomingEvents(events.data ?? [], useNow()).slice(
    0,
    UPCOMING_EVENT_COUNT,
  );

  return (
    <Screen background="card">
      <ScrollContent isFullBleed onRefresh={events.refetch}>
        <HomeHeader />
        <Column gap="lg" style={styles.content}>
          {!isOnline && (
            <View style={styles.banner}>
              <OfflineBanner cachedAt={events.cachedAt} />
            </View>
          )}
          <HomeTiles />
          <EmergencyButton />
          {upcomingEvents.length > 0 && (
            <Column gap="sm">
              <SectionHeader
                title={t('home.upcomingEvents')}
                action={{
                  label: t('common.seeAll'),
                  onPress: () => navigation.navigate('Events'),
                }}
              />
              {upcomingEvents.map(event => (
                <EventRow key={event.id} event={event} />
              ))}
            </Column>
          )}
          <Column gap="sm">
            <PostListingCard />
            <LinkCard
              icon="headset"
              tone="green"
              title={t('home.support')}
              subtitle={t('home.supportHint')}
              onPress={() => navigation.navigate('Support')}
            />
          </Column>
        </Column>
      </ScrollContent>
      <View style={[styles.statusBarScrim, { height: topInset }]} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  banner: { borderRadius: radii.input, overflow: 'hidden' },
  statusBarScrim: {
    position: 'absolute',
    width: '100%',
    backgroundColor: colors.heroSky,
  },
});

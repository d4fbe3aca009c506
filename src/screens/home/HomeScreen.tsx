import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { colors, radii, spacing } from '../../config/theme';
import { getUpcomingEvents } from '../../domain/events/event';
import { useReferenceData } from '../../hooks/useDirectory';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { useFormatter } from '../../i18n/useFormatter';
import { EventRow } from '../common/EventRow';
import { OfflineBanner } from '../common/OfflineBanner';
import { EmergencyButton } from './EmergencyButton';
import { HomeHeader } from './HomeHeader';
import { HomeTiles } from './HomeTiles';

const UPCOMING_EVENT_COUNT = 3;

export function HomeScreen() {
  const { t } = useFormatter();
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
              <SectionHeader title={t('home.upcomingEvents')} />
              {upcomingEvents.map(event => (
                <EventRow key={event.id} event={event} />
              ))}
            </Column>
          )}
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

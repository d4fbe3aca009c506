import { StatusBar, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { EmptyState } from '../components/EmptyState';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { colors, sizes } from '../config/theme';
import { useFormatter } from '../i18n/useFormatter';
import { usePlatformAdapters } from '../platform/PlatformContext';
import { BookingReminders } from '../screens/bookings/BookingReminders';
import { DialogHost } from '../screens/common/DialogHost';
import { EventReminders } from '../screens/content/events/EventReminders';
import { LocalNotifications } from '../screens/notifications/LocalNotifications';
import { RootNavigator } from './RootNavigator';

/** Centres the app at a readable width and contains rendering errors. */
export function AppFrame() {
  const { t } = useFormatter();
  const { crashReporter, datePicker } = usePlatformAdapters();
  return (
    <SafeAreaView edges={['left', 'right']} style={styles.window}>
      <StatusBar barStyle="dark-content" />
      <View style={styles.content}>
        <ErrorBoundary
          onError={error => crashReporter.recordError(error)}
          renderFallback={reset => (
            <EmptyState
              icon="construct"
              title={t('common.crash.title')}
              message={t('common.crash.message')}
              action={{ label: t('common.retry'), onPress: reset }}
            />
          )}
        >
          <RootNavigator />
          <DialogHost />
          <LocalNotifications />
          <BookingReminders />
          <EventReminders />
          <datePicker.Host />
        </ErrorBoundary>
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.muted },
  content: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    justifyContent: 'center',
    backgroundColor: colors.screen,
  },
});

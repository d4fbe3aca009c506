import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { RuntimeContext } from './src/hooks/useRuntime';
import { AppFrame } from './src/navigation/AppFrame';
import { PlatformContext } from './src/platform/PlatformContext';
import type { PlatformAdapters } from './src/platform/types';
import type { FirebaseClients } from './src/services/firebaseClients';
import {
  createRuntime,
  restoreRuntime,
  startRuntime,
} from './src/stores/runtime';

interface AppProps {
  adapters: PlatformAdapters;
  clients: FirebaseClients;
}

export function App({ adapters, clients }: AppProps) {
  const [runtime] = useState(() => createRuntime(adapters, clients));
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void restoreRuntime(runtime).then(() => setIsRestored(true));
  }, [runtime]);

  useEffect(
    () => (isRestored ? startRuntime(runtime) : undefined),
    [runtime, isRestored],
  );

  return (
    <PlatformContext value={adapters}>
      <RuntimeContext value={runtime}>
        <I18nextProvider i18n={runtime.i18n}>
          <QueryClientProvider client={runtime.queryClient}>
            <GestureHandlerRootView>
              <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                {isRestored && <AppFrame />}
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </QueryClientProvider>
        </I18nextProvider>
      </RuntimeContext>
    </PlatformContext>
  );
}

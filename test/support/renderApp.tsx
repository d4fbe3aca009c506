import { randomUUID } from 'node:crypto';
import { act, cleanup, render, screen } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import {
  getReactNativePersistence,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import { NavigationIndependentTree } from '@react-navigation/native';
import { View } from 'react-native';
import { App } from '../../App';
import {
  createEmulatorClients,
  flushUnsubscribes,
} from '../../dev/emulators/clients';
import { createFakeAdapters } from '../../dev/fakes/createFakeAdapters';
import {
  createFakeDevice,
  setConnected,
  type DeviceSettings,
  type FakeDevice,
} from '../../dev/fakes/fakeDevice';
import type { Language } from '../../src/domain/text/language';
import type { PlatformAdapters } from '../../src/platform/types';
import { EMULATOR_HOST, ports } from '../fixtures/emulators';
import type { TestUser } from '../fixtures/users';
import { createAppQueries } from './appQueries';
import { startNetworkProxy } from './networkProxy';
import { noOpCrashReporter } from './noOpCrashReporter';

interface LaunchOptions {
  /** The deep link path that the app opens at, such as `categories/doctor`. */
  link?: string;
  /** Signed in before the app starts. */
  user?: TestUser;
  device?: Partial<DeviceSettings>;
  adapters?: Partial<PlatformAdapters>;
}

interface AppOptions extends LaunchOptions {
  /** English by default. Null leaves a new install's language. */
  language?: Language | null;
}

const pendingCleanups: (() => Promise<void>)[] = [];

export async function closeAllApps(): Promise<void> {
  cleanup();
  await Promise.all(pendingCleanups.splice(0).map(closeApp => closeApp()));
}

function createDevice({ language = 'en' }: AppOptions): FakeDevice {
  const device = createFakeDevice();
  if (language) {
    device.storage.set(
      'preferences',
      JSON.stringify({ version: 1, state: { language } }),
    );
  }
  return device;
}

async function createInstance(device: FakeDevice, options: LaunchOptions) {
  Object.assign(
    device,
    { initialUrl: options.link ? `mohona://${options.link}` : null },
    options.device,
  );
  const adapters = {
    ...createFakeAdapters(device),
    crashReporter: noOpCrashReporter,
    ...options.adapters,
  };
  const proxies = await Promise.all(
    [ports.auth, ports.firestore, ports.functions].map(startNetworkProxy),
  );
  const [authProxy, firestoreProxy, functionsProxy] = proxies;
  const clients = createEmulatorClients({
    host: EMULATOR_HOST,
    ports: {
      ...ports,
      auth: authProxy.port,
      firestore: firestoreProxy.port,
      functions: functionsProxy.port,
    },
    // Auth includes the app name in its storage key, so a restart must reuse it.
    appName: getAppName(device),
    authPersistence: getReactNativePersistence(adapters.secureStorage),
  });
  pendingCleanups.push(async () => {
    if (firestoreProxy.isConnected()) {
      await flushUnsubscribes(clients);
    }
    await deleteApp(clients.app);
    proxies.forEach(proxy => proxy.stop());
  });

  if (options.user) {
    await signInWithEmailAndPassword(
      clients.auth,
      options.user.email,
      options.user.password,
    );
  }
  const setBackendReachable = (isReachable: boolean) =>
    proxies.forEach(proxy => proxy.setConnected(isReachable));
  setBackendReachable(device.isConnected);

  return {
    device,
    adapters,
    clients,
    /** Cuts the traffic while the phone still reports a network. */
    setBackendReachable,
    /** Switches airplane mode off or on. */
    setOnline(isOnline: boolean) {
      setBackendReachable(isOnline);
      act(() => setConnected(device, isOnline));
    },
    /** The next call, of any callable or of `callableName`, runs on the server but loses its response. */
    dropNextCallableResponse: (callableName?: string) =>
      functionsProxy.dropNextResponse(callableName),
    /** Fails every callable while Firestore stays connected. */
    setFunctionsReachable: functionsProxy.setConnected,
    pressNotification: (url: string) =>
      act(() =>
        device.notificationPressListeners.forEach(listener => listener(url)),
      ),
  };
}

const appNames = new WeakMap<FakeDevice, string>();

function getAppName(device: FakeDevice): string {
  const appName = appNames.get(device) ?? randomUUID();
  appNames.set(device, appName);
  return appName;
}

type Instance = Awaited<ReturnType<typeof createInstance>>;

export type TestApp = Instance & ReturnType<typeof createAppQueries>;

/** Testing Library sends events only to its latest tree, so the apps share one. */
async function mountInstances(instances: Instance[]): Promise<TestApp[]> {
  render(
    <View>
      {instances.map(({ adapters, clients }) => (
        <View key={clients.app.name} testID={clients.app.name}>
          <NavigationIndependentTree>
            <App adapters={adapters} clients={clients} />
          </NavigationIndependentTree>
        </View>
      ))}
    </View>,
  );
  const apps = instances.map(instance => ({
    ...instance,
    ...createAppQueries(screen.getByTestId(instance.clients.app.name)),
  }));
  for (const app of apps) {
    await app.findAllByRole('button');
  }
  return apps;
}

/** Starts one `<App>` per entry, each on its own fake phone, against the emulators. */
export async function renderApps(
  ...optionsList: AppOptions[]
): Promise<TestApp[]> {
  await closeAllApps();
  return mountInstances(
    await Promise.all(
      optionsList.map(options =>
        createInstance(createDevice(options), options),
      ),
    ),
  );
}

/** Starts `<App>` on a new fake phone. It closes any running app; `renderApps` runs several. */
export async function renderApp(options: AppOptions = {}): Promise<TestApp> {
  const [app] = await renderApps(options);
  return app;
}

/** Kills the app and starts it again with the same phone and storage. */
export async function restartApp(
  { device }: TestApp,
  options: LaunchOptions = {},
): Promise<TestApp> {
  await closeAllApps();
  const [app] = await mountInstances([await createInstance(device, options)]);
  return app;
}

import { cleanupAsync, configure, renderAsync } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
// 'expo-router/testing-library' would install fake timers and a Reanimated mock that sheets reject.
import { requireContext } from 'expo-router/build/testing-library/context-stubs';
import { AppProviders } from '@/components/shell/AppProviders';
import { api } from '@/store/api';
import { type AppStore, getAppStore } from '@/store/app-store';
import { locationApi } from '@/store/endpoints/location';
import { EntryStorage } from '@/store/persistence/entry-storage';
import { saveState } from '@/store/persistence/persisted-state';
import { createFakeServices } from '@gadeuk/dev-mobile/fakes/fake-services';
import { backend, server } from './test-server';

configure({ asyncUtilTimeout: 20_000 });

const routes = requireContext(`${__dirname}/../../../mobile/app`);
// Loads every route now, so that no test's timeout includes their compilation.
for (const key of routes.keys()) routes(key);

export type TestPhone = Awaited<ReturnType<typeof createTestPhone>>;

/** The fake services of one phone. With `user`, its storage already holds that user's session. */
export async function createTestPhone(user?: { token: string }) {
  const phone = {
    ...createFakeServices({
      apiBaseUrl: server.url,
      pollIntervalMs: 200,
      fetch: (input, init) => {
        const request = new Request(input, init);
        phone.requestLog.push(`${request.method} ${new URL(request.url).pathname}`);
        return phone.handleRequest(request);
      },
    }),
    /** Each request that reached the network, as `GET /me`. */
    requestLog: [] as string[],
    /** Replace it to fail, delay or lose a request. */
    handleRequest: (request: Request) => backend.nodeFetch(request),
  };
  if (user) await new EntryStorage(phone.secureStorage).writeEntries({ token: user.token });
  return phone;
}

let runningStore: AppStore | undefined;

/** A cold start of the real app on `phone`, at `path`. */
export async function renderApp(phone: TestPhone, path = '/') {
  // A new services object gets a new store, which reads the phone's storage again.
  const services = { ...phone };
  runningStore = await getAppStore(services);
  await renderAsync(
    <AppProviders services={services}>
      <ExpoRoot context={routes} location={path} />
    </AppProviders>,
  );
  return { services };
}

/** Ends the app's process: only the phone's storage remains. */
export async function closeApp() {
  if (!runningStore) return;
  await cleanupAsync();
  runningStore.dispatch(api.util.resetApiState());
  runningStore.dispatch(locationApi.util.resetApiState());
  await runningStore.dispatch(saveState());
  runningStore.replaceReducer((state) => state);
  runningStore = undefined;
}

beforeEach(() => {
  // Responses and timers are real, so their updates cannot be wrapped in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(closeApp);

// The test renderer has no native views, and the bottom sheet warns about that each time it opens.
const printWarning = console.warn;
console.warn = (message, ...values) => {
  if (message !== "Couldn't find the scrollable node handle id!") printWarning(message, ...values);
};

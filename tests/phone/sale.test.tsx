import { afterEach, expect, jest, test } from '@jest/globals';
import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Gate } from '@/app/Gate';
import { createQueryClient } from '@/lib/queryClient';
import { RepositoryContext } from '@/src/hooks/data';
import { STORAGES, openShop, productDraft } from '../node/support/shop';

jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, left: 0, right: 0, bottom: 34 },
};
const SLOW = { timeout: 20_000 };
const client = createQueryClient();
client.setDefaultOptions({ queries: { ...client.getDefaultOptions().queries, gcTime: Infinity } });
afterEach(() => client.clear());

test('a failed save keeps the cart, and the same sale then saves with one tap', async () => {
  const { shop, storage } = await openShop(STORAGES.memory);
  await shop.saveProduct(productDraft('tea', { name: 'Tea 1kg' }));
  await render(
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={METRICS}>
        <QueryClientProvider client={client}>
          <PaperProvider>
            <RepositoryContext value={shop}>
              <Gate />
            </RepositoryContext>
          </PaperProvider>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>,
  );
  const quantity = async () => (await shop.getProducts(['tea']))[0].quantity;

  await fireEvent.press(await screen.findByText('Tea 1kg', {}, SLOW));
  const confirm = await screen.findByText('Confirm ₺120.00', {}, SLOW);
  storage.failing = true;
  await fireEvent.press(confirm);
  await screen.findByText('Could not save, nothing was changed', {}, SLOW);
  expect(await quantity()).toBe(10000);

  storage.failing = false;
  await fireEvent.press(screen.getByText('Confirm ₺120.00'));
  await screen.findByText('New sale', {}, SLOW);
  expect(await quantity()).toBe(9000);
}, 180_000);

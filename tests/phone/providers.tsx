// A part of the app over a given repository.
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createQueryClient } from '@/lib/queryClient';
import { RepositoryContext } from '@/src/hooks/data';

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, left: 0, right: 0, bottom: 34 },
};

export function providersOf(shop) {
  const client = createQueryClient();
  return function Providers({ children }) {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={METRICS}>
          <QueryClientProvider client={client}>
            <PaperProvider>
              <RepositoryContext value={shop}>{children}</RepositoryContext>
            </PaperProvider>
          </QueryClientProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}

/** Needs fake timers. */
export const wait = (milliseconds = 10) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

export const tap = async (name) => fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));

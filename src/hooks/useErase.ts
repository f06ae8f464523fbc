import { useMutation, useQueryClient } from '@tanstack/react-query';
import { deleteDatabasesSetAside } from '@/apis/platform/database';
import { clearSharedFiles } from '@/apis/platform/files';
import { useCartStore } from '@/src/store/cart';
import { useRepository } from './data';
import { keys, nameIn } from './data/keys';
import { clearErrorLog } from './errorLog';
import { savePin } from './pin';

/** Empties the phone of the shop. The PIN goes after the data, so an interruption never leaves data unlocked. */
export function useErase() {
  const repository = useRepository();
  const client = useQueryClient();
  return useMutation({
    mutationFn: async () => {
      await repository.eraseAll();
      await Promise.allSettled([deleteDatabasesSetAside(), clearSharedFiles(), clearErrorLog()]);
      useCartStore.setState({ restored: false, finished: null });
      client.setQueryData(keys.read('getSettings'), null);
      client.removeQueries({ predicate: ({ queryKey }) => nameIn(queryKey) !== 'getSettings' });
      await savePin(null);
    },
  });
}

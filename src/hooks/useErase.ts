import { useMutation } from '@tanstack/react-query';
import { savePin } from './pin';
import { useKeeper, useShowOpenShop } from './useKeeper';

/** Empties the phone of the shop. The PIN goes after the data, so an interruption never leaves data unlocked. */
export function useErase() {
  const keeper = useKeeper();
  const showOpenShop = useShowOpenShop();
  return useMutation({
    mutationFn: async () => {
      await keeper.erase();
      await showOpenShop();
      await savePin(null);
    },
  });
}

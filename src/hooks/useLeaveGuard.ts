import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useLeaving } from '@/src/store/leaving';
import { useNav } from './navigation';

/** Asks before unsaved text is lost. After a save, call the returned function and then navigate. */
export function useLeaveGuard(dirty: boolean): () => void {
  const navigation = useNav();
  const released = useRef(false);
  usePreventRemove(dirty, ({ data }) => {
    const proceed = () => navigation.dispatch(data.action);
    if (released.current) proceed();
    else useLeaving.setState({ proceed });
  });
  return () => {
    released.current = true;
  };
}

/** The same question for a sheet: what its `onClose` should be while it may hold unsaved text. */
export const askingFirst = (dirty: boolean, close: () => void) => () =>
  dirty ? useLeaving.setState({ proceed: close }) : close();

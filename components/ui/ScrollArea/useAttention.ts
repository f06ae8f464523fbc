import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useRef } from 'react';
import { announce } from '@/lib/announce';
import { RevealContext, type Box } from './ScrollArea';

/** Announces each new text on the screen in front, and scrolls the view that holds the returned ref into sight. */
export function useAttention(text: string | null | undefined) {
  const view = useRef<Box>(null);
  const reveal = use(RevealContext);
  const navigation = use(NavigationContext);
  const tell = useEffectEvent((news: string) => {
    if (navigation?.isFocused() === false) return;
    announce(news);
    if (view.current) reveal?.(view.current);
  });
  useEffect(() => {
    if (text) tell(text);
  }, [text]);
  return view;
}

import { createContext, useRef, type ComponentRef } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { space } from '@/lib/theme';

export type Box = ComponentRef<typeof View>;

/** Scrolls the least that brings a view into sight. */
export const RevealContext = createContext<((view: Box) => void) | null>(null);

/** A page's or a sheet's scrolling part. Errors and results inside it scroll themselves into view. */
export function ScrollArea({
  children,
  contentContainerStyle,
  ...props
}: Omit<ScrollViewProps, 'onLayout' | 'onScroll'>) {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const content = useRef<Box>(null);
  const sight = useRef({ top: 0, height: 0, taken: false });

  function reveal(view: Box) {
    if (!content.current || sight.current.height === 0 || sight.current.taken) return;
    // Of several that appear together, the first is shown.
    sight.current.taken = true;
    void Promise.resolve().then(() => (sight.current.taken = false));
    view.measureLayout(content.current, (_left, top, _width, height) => {
      const showingEnd = top + height + space.md - sight.current.height;
      const y = Math.max(Math.min(Math.max(sight.current.top, showingEnd), top - space.md), 0);
      if (y !== sight.current.top) scroller.current?.scrollTo({ y, animated: false });
    });
  }

  return (
    <RevealContext value={reveal}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        {...props}
        ref={scroller}
        onLayout={({ nativeEvent }) => void (sight.current.height = nativeEvent.layout.height)}
        onScroll={({ nativeEvent }) => void (sight.current.top = nativeEvent.contentOffset.y)}
      >
        <View ref={content} collapsable={false} style={contentContainerStyle}>
          {children}
        </View>
      </ScrollView>
    </RevealContext>
  );
}

import { Children, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { layout, size, space } from '@/lib/theme';

interface Props {
  /** What fills a small phone's screen. It is always drawn. */
  top: ReactNode;
  /** Names what the page is about. When it changes, the sections that are out of sight go again. */
  subject: string;
  /** The sections under the top. */
  children: ReactNode;
}

/** A tab's title and the tab bar. */
const FRAME = size.touch + size.pay;

/** A tab's long page. Until it is scrolled, a section is drawn only if there is room in sight for it to start. */
export function GradualScroll({ top, subject, children }: Props) {
  const sections = Children.toArray(children);
  const { height } = useWindowDimensions();
  const [drawn, setDrawn] = useState({ subject, count: 0 });
  const count = drawn.subject === subject ? drawn.count : 0;
  const unfinished = count < sections.length;

  return (
    <ScrollView
      scrollEventThrottle={16}
      onScroll={unfinished ? () => setDrawn({ subject, count: Infinity }) : undefined}
      contentContainerStyle={[styles.content, layout.column]}
    >
      {top}
      {sections.slice(0, count)}
      {unfinished && (
        <View
          key={`${subject} ${count}`}
          style={{ height }}
          onLayout={({ nativeEvent }) => {
            if (nativeEvent.layout.y < height - FRAME) setDrawn({ subject, count: count + 1 });
          }}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: space.sm, padding: space.lg, paddingTop: 0 } });

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Heading } from '@/components/atom/Heading/Heading';
import { space } from '@/lib/theme';

export function Section({ heading, children }: { heading: string; children?: ReactNode }) {
  return (
    <View role="group" aria-label={heading} style={styles.section}>
      <Heading>{heading}</Heading>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm, paddingTop: space.xs } });

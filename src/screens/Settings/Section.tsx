import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, SectionTitle } from '@/components';
import { space } from '@/constants/theme';

export function Section({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      {title && <SectionTitle>{title}</SectionTitle>}
      <Card style={styles.card}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  card: { paddingVertical: space.md, gap: space.lg },
});

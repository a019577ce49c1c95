import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Logo } from '@/components/ui/Logo';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/theme';

type AuthScreenProps = {
  /** Defaults to the app's name. */
  title?: string;
  subtitle?: string;
  children: ReactNode;
};

/** The frame of the screens that lead into the app: the logo and a heading above one short form. */
export function AuthScreen({ title, subtitle, children }: AuthScreenProps) {
  return (
    <Screen background="surface" contentStyle={styles.content}>
      <View style={styles.topSpace} />
      <View style={styles.heading}>
        <Logo size={80} />
        <Text role="heading" variant={title ? 'title' : 'brand'} style={styles.title}>
          {title ?? 'Kinstay'}
        </Text>
        {subtitle ? (
          <Text tone="muted" style={styles.subtitle}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
      <View style={styles.bottomSpace} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: sizes.dialogWidth, gap: spacing.lg, paddingHorizontal: spacing.xl },
  // The form sits above the middle, where the keyboard does not cover its button.
  topSpace: { flexGrow: 1 },
  bottomSpace: { flexGrow: 4 },
  heading: { alignItems: 'center', gap: spacing.xs, marginBottom: spacing.xl },
  title: { alignSelf: 'stretch', textAlign: 'center', marginTop: spacing.sm },
  subtitle: { alignSelf: 'stretch', textAlign: 'center' },
});

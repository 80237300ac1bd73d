import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { errorText } from '../i18n/errors.ts';
import { common } from '../i18n/strings.ts';
import { Button } from './button';
import { Icon } from './icon';
import { Text } from './text';
import { space, useTheme } from './theme';

export function LoadingState({ label = common('loading') }: { label?: string }) {
  const { colors } = useTheme();
  return (
    <View role="status" style={styles.state}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Text variant="caption" color="muted" align="center">
        {label}
      </Text>
    </View>
  );
}

interface EmptyProps {
  icon?: LucideIcon;
  title: string;
  text?: string;
  /** The buttons that lead out of the emptiness. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, children }: EmptyProps) {
  return (
    <View style={styles.state}>
      {icon && <Icon icon={icon} color="muted" size={32} />}
      <Text variant="value" align="center">
        {title}
      </Text>
      {text ? (
        <Text color="muted" align="center">
          {text}
        </Text>
      ) : null}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry?(): void }) {
  return (
    <View role="alert" style={styles.state}>
      <Icon icon={CircleAlert} color="danger" size={32} />
      <Text align="center">{errorText(error)}</Text>
      {onRetry && <Button label={common('retry')} onPress={onRetry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxl,
  },
  actions: { width: '100%', maxWidth: 360, gap: space.sm, paddingTop: space.sm },
});

import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { layout } from '../../src/styles/layout';
import { spacing } from '../../src/styles/tokens';
import { Icon } from './Icon';
import { Typography } from './Typography';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  /** Marks the value as an Autofill suggestion. */
  isSuggested?: boolean;
  /** `none` is for a single control that has its own accessible name. */
  role?: 'group' | 'radiogroup' | 'none';
  /** Rendered after the error or hint, on the same line. */
  counter?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Field({ label, error, hint, isSuggested, role = 'group', counter, style, children }: FieldProps) {
  useAnnouncement(error);
  const message = error || hint;
  return (
    <View style={[styles.field, style]}>
      <View style={styles.labelRow}>
        <Typography variant="label">{label}</Typography>
        {isSuggested && (
          <View role="img" aria-label="Suggested" accessible>
            <Icon name="sparkles" size={13} colour="accent" />
          </View>
        )}
      </View>
      {role === 'none' ? (
        children
      ) : (
        <View role={role} aria-label={label} style={styles.field}>
          {children}
        </View>
      )}
      {message || counter ? (
        <View style={styles.messageRow}>
          <Typography
            role={error ? 'alert' : undefined}
            variant="caption"
            colour={error ? 'error' : 'textSubtle'}
            style={layout.fill}
          >
            {message}
          </Typography>
          {counter}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  messageRow: { flexDirection: 'row', gap: spacing.md },
});

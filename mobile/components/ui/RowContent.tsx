import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../src/styles/layout';
import { FIELD_HEIGHT, spacing } from '../../src/styles/tokens';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  isDestructive?: boolean;
  /** Limits the title and the subtitle to one line each. */
  isTruncated?: boolean;
  /** Rendered at the trailing edge. */
  children?: ReactNode;
}

/** The content that list rows, toggles and sheet options share. Its parent must have `rowStyle`. */
export function RowContent({ title, subtitle, icon, leading, isDestructive, isTruncated, children }: RowContentProps) {
  const colour = isDestructive ? 'error' : 'textPrimary';
  return (
    <>
      {leading}
      {icon && <Icon name={icon} size={24} colour={colour} />}
      <View style={layout.fill}>
        <Typography variant="strong" colour={colour} numberOfLines={isTruncated ? 1 : 3}>
          {title}
        </Typography>
        {subtitle ? (
          <Typography variant="caption" colour="textSubtle" numberOfLines={isTruncated ? 1 : undefined}>
            {subtitle}
          </Typography>
        ) : null}
      </View>
      {children}
    </>
  );
}

export const rowStyle = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: FIELD_HEIGHT + spacing.xs,
    paddingVertical: spacing.sm,
  },
}).row;

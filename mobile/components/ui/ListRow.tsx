import type { ReactNode } from 'react';
import { View } from 'react-native';
import { joinAccessibleName } from '../../src/format/labels';
import { layout } from '../../src/styles/layout';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { RowContent, rowStyle, type RowContentProps } from './RowContent';
import { Typography } from './Typography';

interface ListRowProps extends Omit<RowContentProps, 'children'> {
  onPress?: () => unknown;
  value?: string;
  /** Rendered outside the pressable area, so it may be interactive. */
  trailing?: ReactNode;
  hasChevron?: boolean;
}

export function ListRow({ onPress, value, trailing, hasChevron, ...contentProps }: ListRowProps) {
  const content = (
    <RowContent {...contentProps}>
      {value ? (
        <Typography variant="secondary" colour="textSubtle">
          {value}
        </Typography>
      ) : null}
      {(hasChevron ?? (onPress && !trailing)) && <Icon name="chevron-forward" size={18} />}
    </RowContent>
  );
  const style = [rowStyle, trailing !== undefined && layout.fill];
  const row = onPress ? (
    <PressableScale
      aria-label={joinAccessibleName(contentProps.title, contentProps.subtitle, value)}
      onPress={() => onPress()}
      style={style}
    >
      {content}
    </PressableScale>
  ) : (
    <View style={style}>{content}</View>
  );
  if (trailing === undefined) return row;
  return (
    <View style={layout.row}>
      {row}
      {trailing}
    </View>
  );
}

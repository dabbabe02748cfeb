import type { Colour } from '@hemlore/contract';
import { formatNumber } from '../../src/format/numbers';
import { ColourSwatch } from './ColourSwatch';
import type { IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { RowContent, rowStyle } from './RowContent';
import { SelectionMark } from './SelectionMark';
import { Typography } from './Typography';

export interface OptionContent {
  label: string;
  count?: number;
  description?: string;
  icon?: IconName;
  colour?: Colour;
}

interface SelectableRowProps {
  option: OptionContent;
  role: 'checkbox' | 'radio';
  isSelected: boolean;
  onPress: () => void;
}

export function SelectableRow({ option, role, isSelected, onPress }: SelectableRowProps) {
  const { label, count, description, icon, colour } = option;
  return (
    <PressableScale
      role={role}
      aria-label={count === undefined ? label : `${label}, ${formatNumber(count)}`}
      aria-checked={isSelected}
      accessibilityHint={description}
      onPress={onPress}
      style={rowStyle}
    >
      <RowContent
        title={label}
        subtitle={description}
        icon={icon}
        leading={colour && <ColourSwatch colour={colour} size={26} />}
      >
        {count !== undefined && (
          <Typography variant="secondary" colour="textSubtle">
            {formatNumber(count)}
          </Typography>
        )}
        <SelectionMark shape={role} isSelected={isSelected} />
      </RowContent>
    </PressableScale>
  );
}

import { SEASONS, type Season } from '@hemlore/contract';
import { useWindowDimensions, View } from 'react-native';
import { Chip } from '../../../components/ui/Chip';
import { toggleItem } from '../../collections/toggleItem';
import { SEASON_LABELS } from '../../format/labels';
import { layout } from '../../styles/layout';

/** Fits the longest label with its tick, and four chips in a window that is 360 wide. */
const MIN_CHIP_WIDTH = 76;
const MAX_CHIP_WIDTH = 100;

interface SeasonChoicesProps {
  seasons: readonly Season[];
  onChange: (seasons: Season[]) => void;
}

/** The width of a chip does not depend on its tick, so selecting one never moves the others. */
export function SeasonChoices({ seasons, onChange }: SeasonChoicesProps) {
  const { fontScale } = useWindowDimensions();
  const cellStyle = { flexGrow: 1, flexBasis: MIN_CHIP_WIDTH * fontScale, maxWidth: MAX_CHIP_WIDTH * fontScale };
  return (
    <View style={layout.wrap}>
      {SEASONS.map((season) => (
        <View key={season} style={cellStyle}>
          <Chip
            role="checkbox"
            label={SEASON_LABELS[season]}
            hasFixedWidth
            isSelected={seasons.includes(season)}
            onPress={() => onChange(toggleItem(seasons, season))}
          />
        </View>
      ))}
    </View>
  );
}

import { COLOURS, garmentFieldsSchema, type Colour } from '@hemlore/contract';
import { StyleSheet, View } from 'react-native';
import { ColourSwatch } from '../../../components/ui/ColourSwatch';
import { useToast } from '../../../components/ui/ToastProvider';
import { toggleItem } from '../../collections/toggleItem';

interface ColourChoicesProps {
  colours: readonly Colour[];
  onChange: (colours: Colour[]) => void;
}

export function ColourChoices({ colours, onChange }: ColourChoicesProps) {
  const showToast = useToast();

  function toggleColour(colour: Colour) {
    const nextColours = toggleItem(colours, colour);
    const [issue] = garmentFieldsSchema.shape.colours.safeParse(nextColours).error?.issues ?? [];
    if (issue) showToast({ message: issue.message, tone: 'info' });
    else onChange(nextColours);
  }

  return (
    <View style={styles.swatches}>
      {COLOURS.map((colour) => (
        <ColourSwatch
          key={colour}
          colour={colour}
          isSelected={colours.includes(colour)}
          onPress={() => toggleColour(colour)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ swatches: { flexDirection: 'row', flexWrap: 'wrap' } });

import { View } from 'react-native';
import { layout } from '../../src/styles/layout';
import { BORDER_WIDTH } from '../../src/styles/tokens';
import { createThemedStyles } from '../../src/theme/createThemedStyles';
import { Icon } from './Icon';

const MARK_SIZE = 26;

/** The decorative indicator of a checkbox or radio control. */
export function SelectionMark({ isSelected, shape }: { isSelected: boolean; shape: 'checkbox' | 'radio' }) {
  const styles = useStyles();
  return (
    <View style={[layout.centre, styles.mark, styles[shape], isSelected && styles.selected]}>
      {isSelected && <Icon name="checkmark" size={18} colour="onAccent" />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours, radii }) => ({
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderWidth: BORDER_WIDTH,
    borderColor: colours.textSubtle,
    backgroundColor: colours.surface,
  },
  checkbox: { borderRadius: radii.sm },
  radio: { borderRadius: MARK_SIZE / 2 },
  selected: { borderColor: colours.accent, backgroundColor: colours.accent },
}));

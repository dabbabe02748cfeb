import { Pressable, View } from 'react-native';
import { layout } from '../../src/styles/layout';
import { BORDER_WIDTH, MIN_TOUCH_TARGET, spacing } from '../../src/styles/tokens';
import { createThemedStyles } from '../../src/theme/createThemedStyles';
import { createSpaceKeyProps } from './createSpaceKeyProps';
import { Typography } from './Typography';

interface TabStripProps<Value extends string> {
  tabs: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function TabStrip<Value extends string>({ tabs, value, onChange }: TabStripProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.strip}>
      {tabs.map((tab) => {
        const isSelected = tab.value === value;
        const controlProps = { role: 'tab', onPress: () => onChange(tab.value) } as const;
        return (
          <Pressable
            key={tab.value}
            {...controlProps}
            {...createSpaceKeyProps(controlProps)}
            aria-selected={isSelected}
            style={({ pressed }) => [styles.tab, isSelected && styles.selected, pressed && styles.pressed]}
          >
            <Typography
              variant="secondaryStrong"
              colour={isSelected ? 'accent' : 'textSubtle'}
              numberOfLines={1}
              adjustsFontSizeToFit
              style={layout.unselectable}
            >
              {tab.label}
            </Typography>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  strip: { flexDirection: 'row' },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.xs,
    borderBottomWidth: BORDER_WIDTH,
    borderBottomColor: colours.outline,
  },
  selected: { borderBottomColor: colours.accent },
  pressed: { backgroundColor: colours.surfaceRecessed },
}));

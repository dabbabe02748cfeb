import { THEME_NAMES } from '@hemlore/contract';
import { View } from 'react-native';
import { PressableScale } from '../../../components/ui/PressableScale';
import { SelectionMark } from '../../../components/ui/SelectionMark';
import { Typography } from '../../../components/ui/Typography';
import { THEME_LABELS } from '../../format/labels';
import { useSetThemeName } from '../../store/useThemeName';
import { THEMES } from '../../styles/themes';
import { BORDER_WIDTH, spacing } from '../../styles/tokens';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { ThemeContext, useTheme } from '../../theme/useTheme';
import { ThemePreview } from './ThemePreview';

export function ThemePicker() {
  const styles = useStyles();
  const activeTheme = useTheme();
  const setThemeName = useSetThemeName();
  return (
    <View role="radiogroup" aria-label="Theme" style={styles.row}>
      {THEME_NAMES.map((name) => {
        const isSelected = name === activeTheme.name;
        const borderColor = isSelected ? activeTheme.colours.accent : THEMES[name].colours.outline;
        return (
          <PressableScale
            key={name}
            role="radio"
            aria-label={THEME_LABELS[name]}
            aria-checked={isSelected}
            onPress={() => setThemeName(name)}
            style={styles.option}
          >
            <View style={[styles.frame, { borderColor }]}>
              <ThemeContext value={THEMES[name]}>
                <ThemePreview />
              </ThemeContext>
            </View>
            <Typography
              variant="label"
              colour={isSelected ? 'accent' : 'textPrimary'}
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {THEME_LABELS[name]}
            </Typography>
            {isSelected && (
              <View style={styles.mark}>
                <SelectionMark shape="radio" isSelected />
              </View>
            )}
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ radii }) => ({
  row: { flexDirection: 'row', gap: 10 },
  option: { flex: 1, gap: 6 },
  frame: { overflow: 'hidden', borderWidth: BORDER_WIDTH, borderRadius: radii.md },
  mark: { position: 'absolute', top: -spacing.sm, right: -spacing.sm },
}));

import type { Colour } from '@hemlore/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { COLOUR_LABELS } from '../src/format/labels';
import { layout } from '../src/styles/layout';
import { BORDER_WIDTH, MIN_TOUCH_TARGET, spacing } from '../src/styles/tokens';
import { createThemedStyles } from '../src/theme/createThemedStyles';
import { ColourSwatch } from './ui/ColourSwatch';
import { Icon } from './ui/Icon';
import { PressableScale } from './ui/PressableScale';
import { Typography } from './ui/Typography';

interface AttributeRowProps {
  label: string;
  value: string;
  /** Makes the row a link. */
  path?: string;
  children?: ReactNode;
}

export function AttributeRow({ label, value, path, children }: AttributeRowProps) {
  const styles = useStyles();
  const content = (
    <View style={[layout.row, styles.row]}>
      <Typography variant="overline" colour="textSubtle" maxFontSizeMultiplier={1.5} style={styles.label}>
        {label}
      </Typography>
      <Typography variant={path ? 'strong' : 'body'} colour={path ? 'accent' : 'textPrimary'} style={styles.value}>
        {value}
      </Typography>
      {path ? <Icon name="chevron-forward" size={18} colour="accent" /> : children}
    </View>
  );
  if (!path) return content;
  return (
    <PressableScale aria-label={`${label}: ${value}`} onPress={() => router.push(path)}>
      {content}
    </PressableScale>
  );
}

export function ColoursAttributeRow({ colours }: { colours: Colour[] }) {
  if (colours.length === 0) return null;
  return (
    <AttributeRow label="Colours" value={colours.map((colour) => COLOUR_LABELS[colour]).join(', ')}>
      {colours.map((colour) => (
        <ColourSwatch key={colour} colour={colour} />
      ))}
    </AttributeRow>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  row: {
    minHeight: MIN_TOUCH_TARGET + BORDER_WIDTH,
    paddingVertical: spacing.sm,
    borderBottomWidth: BORDER_WIDTH,
    borderColor: colours.outline,
  },
  label: { minWidth: '26%' },
  value: { flex: 1, minWidth: 0 },
}));

import { MAKER_KINDS, type ArchiveEntry } from '@hemlore/contract';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ColourSwatch } from '../../../components/ui/ColourSwatch';
import { Icon } from '../../../components/ui/Icon';
import { PressableScale } from '../../../components/ui/PressableScale';
import { Typography } from '../../../components/ui/Typography';
import { CATEGORY_LABELS, COLOUR_LABELS } from '../../format/labels';
import { layout } from '../../styles/layout';
import { BORDER_WIDTH, MIN_TOUCH_TARGET, spacing } from '../../styles/tokens';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { UNDATED_LABEL } from './entryLabels';
import { getMakerPath, MAKER_KIND_DETAILS } from './makers';

interface AttributeRowProps {
  label: string;
  value: string;
  /** Makes the row a link. */
  path?: string;
  children?: ReactNode;
}

function AttributeRow({ label, value, path, children }: AttributeRowProps) {
  const router = useRouter();
  const styles = useStyles();
  const content = (
    <View style={[layout.row, styles.row]}>
      <Typography variant="overline" colour="textSubtle" style={styles.label}>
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

export function EntryAttributes({ entry }: { entry: ArchiveEntry }) {
  return (
    <View>
      {MAKER_KINDS.map((kind) => {
        const name = entry[kind];
        return (
          name && (
            <AttributeRow
              key={kind}
              label={MAKER_KIND_DETAILS[kind].label}
              value={name}
              path={getMakerPath(kind, name)}
            />
          )
        );
      })}
      <AttributeRow label="Date" value={entry.yearOrSeason ?? UNDATED_LABEL} />
      <AttributeRow label="Category" value={CATEGORY_LABELS[entry.category]} />
      {entry.colours.length > 0 && (
        <AttributeRow label="Colours" value={entry.colours.map((colour) => COLOUR_LABELS[colour]).join(', ')}>
          {entry.colours.map((colour) => (
            <ColourSwatch key={colour} colour={colour} />
          ))}
        </AttributeRow>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  row: {
    minHeight: MIN_TOUCH_TARGET + BORDER_WIDTH,
    paddingVertical: spacing.sm,
    borderBottomWidth: BORDER_WIDTH,
    borderColor: colours.outline,
  },
  label: { width: '26%' },
  value: { flex: 1, minWidth: 0 },
}));

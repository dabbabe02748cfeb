import type { Maker } from '@hemlore/contract';
import { View } from 'react-native';
import { Typography } from '../../../components/ui/Typography';
import { layout } from '../../styles/layout';
import { BORDER_WIDTH, GRID_GAP, MAX_CONTENT_WIDTH, spacing } from '../../styles/tokens';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MakerRow } from './MakerRow';
import type { GroupedItem } from './markGroupStarts';

export function MakerIndexRow({ item, heading }: GroupedItem<Maker>) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.initial}>
        {heading !== null && (
          <Typography role="heading" aria-level={2} variant="display" colour="accent" maxFontSizeMultiplier={1.2}>
            {heading}
          </Typography>
        )}
      </View>
      <View style={[layout.fill, styles.maker]}>
        <MakerRow maker={item} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  row: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    marginBottom: -GRID_GAP,
  },
  initial: { width: spacing.giant, justifyContent: 'center' },
  maker: { borderBottomWidth: BORDER_WIDTH, borderColor: colours.outline },
}));

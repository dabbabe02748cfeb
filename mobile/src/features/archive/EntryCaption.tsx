import type { ArchiveEntry } from '@hemlore/contract';
import { StyleSheet, View } from 'react-native';
import { Typography } from '../../../components/ui/Typography';
import { layout } from '../../styles/layout';
import { BORDER_WIDTH, spacing } from '../../styles/tokens';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { formatContributor } from './entryLabels';

const MAX_CAPTION_TAG_COUNT = 3;

/** A tag that does not fit wraps to a second line, which is clipped, so only the first tag can be truncated. */
function TagLine({ tags }: { tags: string[] }) {
  const styles = useStyles();
  return (
    <View style={layout.fill}>
      <View style={[StyleSheet.absoluteFill, styles.tags]}>
        {tags.slice(0, MAX_CAPTION_TAG_COUNT).map((tag, index) => (
          <Typography key={index} variant="caption" colour="textSubtle" numberOfLines={1}>
            {index === 0 ? tag : `· ${tag}`}
          </Typography>
        ))}
      </View>
    </View>
  );
}

/** The catalogue label of an entry card. Every line is always present, so that the cards of a grid are equally tall. */
export function EntryCaption({ entry, footnote }: { entry: ArchiveEntry; footnote?: string }) {
  const styles = useStyles();
  return (
    <View style={styles.caption}>
      <Typography variant="overline" colour="textSubtle" numberOfLines={1}>
        {entry.brand}
      </Typography>
      <Typography variant="secondaryStrong" numberOfLines={1}>
        {entry.name}
      </Typography>
      <Typography variant="caption" colour="textSubtle" numberOfLines={1}>
        {entry.designer ?? 'Designer unknown'}
      </Typography>
      <View style={styles.footer}>
        {footnote === undefined ? (
          <>
            <TagLine tags={entry.tags} />
            <Typography
              variant="captionStrong"
              colour="textSubtle"
              numberOfLines={1}
              style={entry.contributor && styles.handle}
            >
              {formatContributor(entry)}
            </Typography>
          </>
        ) : (
          <Typography variant="captionStrong" colour="accent" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {footnote}
          </Typography>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  caption: { gap: 1, paddingTop: 2 },
  footer: {
    flexDirection: 'row',
    gap: spacing.sm,
    marginTop: 6,
    paddingTop: 6,
    borderTopWidth: BORDER_WIDTH,
    borderColor: colours.surfaceRecessed,
  },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, overflow: 'hidden' },
  handle: { maxWidth: '60%' },
}));

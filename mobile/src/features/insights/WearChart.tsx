import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { PressableScale } from '../../../components/ui/PressableScale';
import { Surface } from '../../../components/ui/Surface';
import { Typography } from '../../../components/ui/Typography';
import { formatCount, formatNumber } from '../../format/numbers';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { useTheme } from '../../theme/useTheme';
import { openCloset } from '../closet/openCloset';
import { formatShare, type ClosetInsights } from './closetInsights';
import { InsightSection } from './InsightSection';

const RING_SIZE = 108;
const RING_CENTRE = RING_SIZE / 2;
const STROKE_WIDTH = 12;
const RING_RADIUS = RING_CENTRE - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const CIRCLE_PROPS = { cx: RING_CENTRE, cy: RING_CENTRE, r: RING_RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

const PERIODS = [
  { period: 'last30Days', label: 'Last 30 days' },
  { period: 'last90Days', label: 'Last 90 days' },
];

function ShareRing({ count, totalCount }: { count: number; totalCount: number }) {
  const { colours } = useTheme();
  return (
    <View style={styles.ring}>
      <View style={styles.arcs}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={colours.accentContainer} />
          {count > 0 && (
            <Circle
              {...CIRCLE_PROPS}
              stroke={colours.accent}
              strokeLinecap="round"
              strokeDasharray={[(CIRCUMFERENCE * count) / totalCount, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      <Typography variant="title" maxFontSizeMultiplier={1.2}>
        {formatShare(count, totalCount)}
      </Typography>
    </View>
  );
}

export function WearChart({ insights: { countsByWearPeriod, pieceCount, wearCount } }: { insights: ClosetInsights }) {
  const summary =
    wearCount > 0 ? 'The share of your closet that you’ve worn.' : 'Mark pieces as worn to fill these rings.';
  return (
    <InsightSection title="Closet in use" summary={summary}>
      <View style={styles.cards}>
        {PERIODS.map(({ period, label }) => {
          const count = countsByWearPeriod.get(period) ?? 0;
          const caption = `${formatNumber(count)} of ${formatCount(pieceCount, 'piece')}`;
          return (
            <PressableScale
              key={period}
              aria-label={`${label}, ${caption} worn, ${formatShare(count, pieceCount)}`}
              style={layout.fill}
              onPress={() => openCloset({ wear: [period] }, 'lastWorn')}
            >
              <Surface style={styles.card}>
                <ShareRing count={count} totalCount={pieceCount} />
                <Typography variant="secondaryStrong" align="center">
                  {label}
                </Typography>
                <Typography variant="caption" colour="textSubtle" align="center">
                  {caption}
                </Typography>
              </Surface>
            </PressableScale>
          );
        })}
      </View>
    </InsightSection>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', gap: spacing.md },
  card: { flexGrow: 1, alignItems: 'center', paddingVertical: spacing.lg },
  ring: { ...layout.centre, width: RING_SIZE, height: RING_SIZE, marginBottom: spacing.md },
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});

import { Fragment } from 'react';
import { View } from 'react-native';
import { formatNumber } from '../../src/format/numbers';
import { BORDER_WIDTH, MIN_TOUCH_TARGET, spacing } from '../../src/styles/tokens';
import { createThemedStyles } from '../../src/theme/createThemedStyles';
import { PressableScale } from './PressableScale';
import { Surface } from './Surface';
import { Typography } from './Typography';

/** A longer value widens its cell, so that a number does not wrap. */
const MAX_EQUAL_WIDTH_VALUE_LENGTH = 9;

interface Stat {
  label: string;
  value: string | number;
  onPress?: () => void;
}

function StatCell({ label, value, onPress }: Stat) {
  const styles = useStyles();
  const formattedValue = typeof value === 'number' ? formatNumber(value) : value;
  const flexGrow = Math.max(1, formattedValue.length / MAX_EQUAL_WIDTH_VALUE_LENGTH);
  const content = (
    <>
      <Typography variant="strong" align="center" maxFontSizeMultiplier={1.5}>
        {formattedValue}
      </Typography>
      <Typography variant="overline" colour="textSubtle" align="center" maxFontSizeMultiplier={1.3}>
        {label}
      </Typography>
    </>
  );
  const cellProps = { 'aria-label': `${formattedValue} ${label}`, style: [styles.cell, { flexGrow }] };
  return onPress ? (
    <PressableScale {...cellProps} onPress={() => onPress()}>
      {content}
    </PressableScale>
  ) : (
    <View {...cellProps} role="group" accessible>
      {content}
    </View>
  );
}

export function StatRow({ stats }: { stats: readonly Stat[] }) {
  const styles = useStyles();
  return (
    <Surface variant="recessed" style={styles.row}>
      {stats.map((stat, index) => (
        <Fragment key={stat.label}>
          {index > 0 && <View style={styles.divider} />}
          <StatCell {...stat} />
        </Fragment>
      ))}
    </Surface>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  row: { flexDirection: 'row', paddingHorizontal: 0, paddingVertical: 6 },
  cell: { flexBasis: 0, justifyContent: 'center', minHeight: MIN_TOUCH_TARGET, paddingHorizontal: spacing.xs },
  divider: { width: BORDER_WIDTH, marginVertical: spacing.xs, backgroundColor: colours.outline },
}));

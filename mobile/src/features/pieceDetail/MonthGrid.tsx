import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/ui/IconButton';
import { PressableScale } from '../../../components/ui/PressableScale';
import { Typography } from '../../../components/ui/Typography';
import { layout } from '../../styles/layout';
import { BORDER_WIDTH, DISABLED_OPACITY, MIN_TOUCH_TARGET } from '../../styles/tokens';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { getLocalDate } from '../../time/localDate';
import { useToday } from '../../time/useClock';

const WEEKDAY_OFFSETS = [0, 1, 2, 3, 4, 5, 6];
/** Six weeks hold any month, and a constant height keeps the month buttons in one position. */
const WEEK_OFFSETS = [0, 7, 14, 21, 28, 35];

interface MonthGridProps {
  selectedDates: readonly string[];
  onToggle: (date: string) => void;
}

/** One month of selectable local dates, up to today. */
export function MonthGrid({ selectedDates, onToggle }: MonthGridProps) {
  const styles = useStyles();
  const today = useToday();
  const [month, setMonth] = useState(() => startOfMonth(parseISO(today)));
  const firstDay = startOfISOWeek(month);

  function renderDay(dayOffset: number) {
    const day = addDays(firstDay, dayOffset);
    if (!isSameMonth(day, month)) return <View key={dayOffset} style={styles.cell} />;
    const date = getLocalDate(day);
    const isSelected = selectedDates.includes(date);
    const isFuture = date > today;
    return (
      <PressableScale
        key={dayOffset}
        role="checkbox"
        aria-label={format(day, 'EEEE d MMMM yyyy')}
        aria-checked={isSelected}
        disabled={isFuture}
        style={[styles.cell, isFuture && styles.futureCell]}
        onPress={() => onToggle(date)}
      >
        <View style={[styles.day, date === today && styles.today, isSelected && styles.selectedDay]}>
          <Typography variant="strong" colour={isSelected ? 'onAccent' : 'textPrimary'} maxFontSizeMultiplier={1.4}>
            {day.getDate()}
          </Typography>
        </View>
      </PressableScale>
    );
  }

  return (
    <View style={layout.stack}>
      <View style={layout.row}>
        <IconButton icon="chevron-back" label="Previous month" onPress={() => setMonth(addMonths(month, -1))} />
        <Typography variant="strong" align="center" aria-live="polite" style={layout.fill}>
          {format(month, 'MMMM yyyy')}
        </Typography>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          disabled={isSameMonth(month, parseISO(today))}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View aria-hidden style={styles.week}>
        {WEEKDAY_OFFSETS.map((offset) => (
          <Typography key={offset} variant="overline" colour="textSubtle" align="center" style={layout.fill}>
            {format(addDays(firstDay, offset), 'EEEEEE')}
          </Typography>
        ))}
      </View>
      <View>
        {WEEK_OFFSETS.map((weekOffset) => (
          <View key={weekOffset} style={styles.week}>
            {WEEKDAY_OFFSETS.map((offset) => renderDay(weekOffset + offset))}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colours, radii }) => ({
  week: { flexDirection: 'row' },
  cell: { ...layout.centre, flex: 1, height: MIN_TOUCH_TARGET },
  futureCell: { opacity: DISABLED_OPACITY },
  day: { ...layout.centre, width: 38, height: 38, borderRadius: radii.md },
  today: { borderWidth: BORDER_WIDTH, borderColor: colours.accent },
  selectedDay: { backgroundColor: colours.accent },
}));

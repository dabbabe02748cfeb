import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { ListRow } from '../../../components/ui/ListRow';
import { SectionHeading } from '../../../components/ui/SectionHeading';
import { Sheet } from '../../../components/ui/Sheet';
import { Typography } from '../../../components/ui/Typography';
import { formatDate, formatRelativeDay } from '../../format/dates';
import { joinDetails } from '../../format/labels';
import type { ClosetPiece } from '../../sync/closetTypes';
import { useToday } from '../../time/useClock';
import { MonthGrid } from './MonthGrid';
import { useWearToggle } from './useWearToggle';

const INITIAL_ROW_COUNT = 4;
const ROW_COUNT_INCREMENT = 20;

export function WearHistory({ piece }: { piece: ClosetPiece }) {
  const today = useToday();
  const toggleWear = useWearToggle(piece);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);
  const visibleDates = piece.wearDates.slice(-rowCount).reverse();

  return (
    <View>
      <SectionHeading
        title="Wear history"
        action={{ label: 'Add a day', icon: 'add', onPress: () => setIsSheetVisible(true) }}
      />
      {visibleDates.length === 0 && (
        <Typography variant="secondary" colour="textSubtle">
          No wears yet. Mark it worn today, or add an earlier day.
        </Typography>
      )}
      {visibleDates.map((date) => (
        <ListRow
          key={date}
          icon="calendar-clear-outline"
          title={formatDate(date)}
          subtitle={joinDetails(format(parseISO(date), 'EEEE'), formatRelativeDay(date, today))}
          trailing={
            <IconButton
              icon="close"
              label={`Remove wear on ${formatDate(date)}`}
              variant="plain"
              colour="textSubtle"
              onPress={() => toggleWear(date)}
            />
          }
        />
      ))}
      {piece.wearDates.length > rowCount && (
        <Button
          label={`Show earlier wears (${piece.wearDates.length - rowCount})`}
          variant="text"
          onPress={() => setRowCount(rowCount + ROW_COUNT_INCREMENT)}
        />
      )}
      <Sheet
        title="When did you wear it?"
        isVisible={isSheetVisible}
        onClose={closeSheet}
        footer={<Button label="Done" size="large" onPress={closeSheet} />}
      >
        <MonthGrid selectedDates={piece.wearDates} onToggle={toggleWear} />
      </Sheet>
    </View>
  );
}

import { set } from 'date-fns/set';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Sheet, SheetContent } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useServices } from '@/hooks/useRuntime';
import { spacing } from '@/theme';
import { replaceWallClock, toWallClockDate } from '@/utils/takenAt';

interface TakenAtSheetProps {
  isOpen: boolean;
  takenAt: string;
  onChange(takenAt: string): void;
  onClose(): void;
}

export function TakenAtSheet({ isOpen, takenAt, onChange, onClose }: TakenAtSheetProps) {
  const { DateTimePicker } = useServices();
  const value = toWallClockDate(takenAt);

  function combineFields(date: Date, time: Date): void {
    const combined = set(date, { hours: time.getHours(), minutes: time.getMinutes() });
    onChange(replaceWallClock(takenAt, combined));
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="When was this?">
      <SheetContent>
        <Text color="textSecondary">Use the local time where you took the photo.</Text>
        <View style={styles.row}>
          <Text variant="bodyStrong">Date</Text>
          <DateTimePicker
            mode="date"
            label="Date"
            value={value}
            maximumDate={new Date()}
            onChange={date => combineFields(date, value)}
          />
        </View>
        <View style={styles.row}>
          <Text variant="bodyStrong">Time</Text>
          <DateTimePicker
            mode="time"
            label="Time"
            value={value}
            onChange={time => combineFields(value, time)}
          />
        </View>
        <Button label="Done" onPress={onClose} />
      </SheetContent>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});

import { countWorkdays, formatDay, isDay, type DateRange } from '@form-approval/core';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radius, size, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { dayIn, toDay } from '@/lib/format/dates';
import { useMe } from '@/stores/session';

interface RangeCalendarProps extends Partial<DateRange> {
  label: string;
  onChange: (range: DateRange) => void;
}

const monthOf = (day: string): string => day.slice(0, 7);

function weeksOf(month: string): string[][] {
  const start = parseISO(month);
  const mondays = eachWeekOfInterval({ start, end: endOfMonth(start) }, { weekStartsOn: 1 });
  return mondays.map((monday) => Array.from({ length: 7 }, (_, offset) => toDay(addDays(monday, offset))));
}

/**
 * A month in which one tap chooses a day, and a second the span up to a later one. The platforms' own pickers take one
 * day at a time. They stand beside it, and are the way for a keyboard.
 */
export function RangeCalendar({ label, start, end, onChange }: RangeCalendarProps): ReactElement {
  const styles = useStyles();
  const { company } = useMe();
  const [today] = useState(() => dayIn(company.timeZone, new Date()));
  const [tapped, setTapped] = useState<string>();
  // A month that was turned to holds until the first day changes.
  const [turned, setTurned] = useState<{ month: string; start: string | undefined }>();
  const month = turned && turned.start === start ? turned.month : monthOf(isDay(start) ? start : today);
  const weeks = weeksOf(month);

  const turn = (by: number): void => setTurned({ start, month: monthOf(toDay(addMonths(parseISO(month), by))) });

  function choose(day: string): void {
    const isLastDay = isDay(start) && day > start && (!end || (end === start && start === tapped));
    setTapped(day);
    onChange({ start: isLastDay ? start : day, end: day });
  }

  function drawDay(day: string): ReactElement {
    if (monthOf(day) !== month) return <View key={day} style={styles.cell} />;
    const isEnd = day === start || day === end;
    const isWithin = !!start && !!end && start < day && day < end;
    const ink = countWorkdays(company, day, day) > 0 ? 'text' : 'muted';
    return (
      <Touchable
        key={day}
        role="checkbox"
        tabIndex={-1}
        aria-label={formatDay(day, 'EEEE d MMMM yyyy')}
        aria-checked={isEnd || isWithin}
        onPress={() => choose(day)}
        style={[styles.cell, styles.day, day === today && styles.today, isWithin && styles.within, isEnd && styles.end]}
      >
        <Text
          variant={ink === 'text' ? 'smallStrong' : 'small'}
          color={isEnd ? 'onAccent' : ink}
          maxFontSizeMultiplier={1.6}
        >
          {Number(day.slice(8))}
        </Text>
      </Touchable>
    );
  }

  return (
    <View role="group" aria-label={`${label}, calendar`} style={styles.calendar}>
      <View style={styles.week}>
        <IconButton icon="chevron-left" label="Previous month" onPress={() => turn(-1)} />
        <Text variant="strong" centered aria-live="polite" style={styles.cell}>
          {formatDay(month, 'MMMM yyyy')}
        </Text>
        <IconButton icon="chevron-right" label="Next month" onPress={() => turn(1)} />
      </View>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((day) => (
          <Text key={day} variant="caption" color="muted" centered maxFontSizeMultiplier={1.6} style={styles.cell}>
            {formatDay(day, 'EEEEEE')}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map(drawDay)}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  // It reaches into the gutters, so that seven days are wide enough for a thumb on the smallest phone.
  calendar: { maxWidth: size.narrowColumn, marginHorizontal: -10, gap: 2, paddingTop: space.xs },
  week: { flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1 },
  day: { minHeight: size.touch, alignItems: 'center', justifyContent: 'center', borderRadius: radius.sm },
  today: { boxShadow: `inset 0 0 0 1px ${colors.outline}` },
  within: { borderRadius: 0, backgroundColor: colors.accentTint },
  end: { backgroundColor: colors.accentFill },
}));

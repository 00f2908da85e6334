import { checkCalendar, formatDay, LIMITS } from '@form-approval/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { DayInput } from '@/components/ui/day-input';
import { ErrorNotice } from '@/components/ui/error-notice';
import { FieldFrame } from '@/components/ui/field-frame';
import { Header } from '@/components/ui/header';
import { LeaveGuard } from '@/components/ui/leave-guard';
import { MomentInput } from '@/components/ui/moment-input';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { space } from '@/constants/theme';
import { useForm } from '@/hooks/use-form';
import { api } from '@/lib/api';
import { goBack } from '@/lib/navigation';
import { updateMe } from '@/lib/session/account';
import { useMe } from '@/stores/session';

const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

export default function CalendarScreen(): ReactElement {
  const me = useMe();
  const { name, workdays, workHours, holidays } = me.company;
  const [newHoliday, setNewHoliday] = useState<string>();
  // A date that was picked but not yet added is saved too.
  const withNewHoliday = (days: string[]): string[] => [...new Set([...days, newHoliday ?? []].flat())].sort();
  const form = useForm({
    initial: { workdays, workHours, holidays },
    check: checkCalendar,
    async send(values, changes) {
      const body = newHoliday ? { ...changes, holidays: withNewHoliday(values.holidays) } : changes;
      updateMe({ ...me, company: await api('PATCH /company', { body }) });
      showToast('Saved.');
      goBack();
    },
  });
  const [week, hours, daysOff] = [form.choice('workdays'), form.choice('workHours'), form.choice('holidays')];

  function toggleWorkday(day: number): void {
    week.onChange(week.value.includes(day) ? week.value.filter((one) => one !== day) : [...week.value, day].sort());
  }

  function addHoliday(): void {
    daysOff.onChange(withNewHoliday(daysOff.value));
    setNewHoliday(undefined);
  }

  const footer = (
    <>
      <ErrorNotice error={form.failure} />
      <Button label="Save" size="large" loading={form.sending} onPress={form.submit} />
    </>
  );
  return (
    <Screen header={<Header title="Working week" subtitle={name} />} footer={footer}>
      <FieldFrame label="Working days" help="Forms that were submitted keep their counts." error={week.error}>
        <ChipGroup label="Working days">
          {WEEKDAYS.map((weekday, index) => (
            <Chip
              key={weekday}
              label={weekday.slice(0, 3)}
              accessibilityLabel={weekday}
              selected={week.value.includes(index + 1)}
              onPress={() => toggleWorkday(index + 1)}
            />
          ))}
        </ChipGroup>
      </FieldFrame>
      <FieldFrame
        labelHidden
        label="Working hours"
        help="For work round the clock, set both to 00:00."
        error={hours.error}
      >
        <View style={styles.pair}>
          <View style={styles.half}>
            <MomentInput
              mode="time"
              label="Work starts"
              value={hours.value.from || undefined}
              onChange={(from = '') => hours.onChange({ ...hours.value, from })}
            />
          </View>
          <View style={styles.half}>
            {/* No clock shows 24:00, so an end at midnight is picked as 00:00. */}
            <MomentInput
              mode="time"
              label="Work ends"
              value={hours.value.to.replace('24:00', '00:00') || undefined}
              onChange={(to = '') => hours.onChange({ ...hours.value, to: to.replace('00:00', '24:00') })}
            />
          </View>
        </View>
      </FieldFrame>
      <Section title="Holidays">
        <DayInput label="New holiday" value={newHoliday} error={daysOff.error} onChange={setNewHoliday} />
        <Button
          variant="tinted"
          icon="add"
          label="Add holiday"
          disabled={!newHoliday || daysOff.value.length >= LIMITS.holidays}
          onPress={addHoliday}
        />
        {daysOff.value.length === 0 && <Text color="muted">None yet. A holiday is not counted as a working day.</Text>}
        <ChipGroup label="Holidays">
          {daysOff.value.map((day) => (
            <Chip
              key={day}
              label={formatDay(day, 'EEE d MMM yyyy')}
              accessibilityLabel={`Remove ${formatDay(day, 'EEE d MMM yyyy')}`}
              trailingIcon="close"
              onPress={() => daysOff.onChange(daysOff.value.filter((one) => one !== day))}
            />
          ))}
        </ChipGroup>
      </Section>
      <LeaveGuard when={(form.changed || !!newHoliday) && !form.sending} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  half: { flexGrow: 1, flexBasis: 140 },
});

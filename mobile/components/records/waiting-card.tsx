import { roleLabel } from '@form-approval/core';
import type { WaitingForm } from '@form-approval/core/api';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Notice } from '@/components/ui/notice';
import { StatusPill } from '@/components/ui/status-pill';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/theme';
import { useFontScale } from '@/hooks/use-font-scale';
import { useNow } from '@/hooks/use-now';
import { POLL_MS } from '@/lib/api/event-stream';
import { apiQuery } from '@/lib/cache/queries';
import { describeTimeSince } from '@/lib/format/time-words';

import { templateLook } from './categories';

export type WaitingTask = WaitingForm['tasks'][number];

/** With less room than this, the button goes below the name. */
const NARROWEST_NAME = 120;

interface WaitingCardProps {
  form: WaitingForm;
  /** With no task, the step has nobody. */
  onReassign: (task: WaitingTask | undefined) => void;
}

export function WaitingCard({ form, onReassign }: WaitingCardProps): ReactElement {
  const { id, title, serialNo, currentStep, stepName, waitingSince, neededRole, canReassign } = form;
  // A list reuses its cards, so this holds the form's id and not a flag.
  const [unfoldedId, setUnfoldedId] = useState<string>();
  const fontScale = useFontScale();
  const isUnfolded = unfoldedId === id;
  const whole = useQuery({
    ...apiQuery('GET /records/waiting', { query: { id } }),
    enabled: isUnfolded,
    refetchInterval: POLL_MS,
    meta: { persist: false },
  });
  const { tasks } = (isUnfolded ? whole.data?.items[0] : undefined) ?? form;
  const shown = [...tasks].sort((a, b) => Number(b.deactivated) - Number(a.deactivated));
  // A confidential form cannot be given to just anyone, so its way on is a new holder of the role.
  const offersVacancy = form.vacant && !(form.confidential && neededRole);
  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <IconTile {...templateLook(form)} />
        <View style={styles.words}>
          <Text variant="strong">{title}</Text>
          <Text variant="small" color="muted">
            {serialNo ?? 'Its template and applicant are hidden'}
          </Text>
        </View>
      </View>
      <Text variant="small" color="secondary">
        Step {currentStep}, {stepName} · waiting {describeTimeSince(waitingSince, useNow())}
      </Text>
      {!!neededRole && (
        <Notice
          tone="warning"
          title={`${roleLabel(neededRole)} needs a holder`}
          message="Nobody in that role can take this form. Give someone the role, and it moves on by itself."
          action={{ label: 'People', onPress: () => router.push('/admin/people') }}
        />
      )}
      {offersVacancy && form.confidential && (
        <Notice
          tone="warning"
          title="This step has nobody to ask"
          message="It names a person or the applicant’s manager, with no second choice. It moves on once that person is active again, or the applicant has a manager. You can also assign it to someone else whom its route names."
          action={{ label: 'Set-up', onPress: () => router.push('/admin/setup') }}
        />
      )}
      {(offersVacancy ? [undefined, ...shown] : shown).map((task) => (
        <View key={task?.approvalId ?? 'nobody'} style={[styles.line, styles.wrapping]}>
          <View style={[styles.words, { minWidth: NARROWEST_NAME * fontScale }]}>
            {task && <Text>{task.holder.name}</Text>}
            {(!task || task.deactivated) && <StatusPill label={task ? 'Deactivated' : 'No approver'} tone="danger" />}
          </View>
          {canReassign && (
            <Button
              label={task ? 'Reassign' : 'Assign'}
              accessibilityLabel={
                task ? `Reassign ${serialNo ?? title} from ${task.holder.name}` : `Assign ${serialNo ?? title}`
              }
              variant="tinted"
              size="small"
              onPress={() => onReassign(task)}
            />
          )}
        </View>
      ))}
      {shown.length < form.taskCount && (
        <Button
          label={`Show all ${form.taskCount}`}
          loading={whole.isLoading}
          variant="ghost"
          size="small"
          onPress={() => setUnfoldedId(id)}
        />
      )}
      {!canReassign && (
        <Text variant="small" color="muted">
          This is your own form, so another administrator must move it.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  wrapping: { flexWrap: 'wrap', rowGap: space.xs },
  words: { flex: 1, gap: 2 },
});

import { checkTemplate, type FieldErrors } from '@form-approval/core';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { Segments } from '@/components/ui/segments';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { column, size, space } from '@/constants/theme';
import { useOnline } from '@/hooks/use-online';
import { fieldErrors, hasCode } from '@/lib/api/api-error';

import { AccessSettings } from './access-settings';
import { ConflictNotice, hasEditConflict } from './conflict-notice';
import { Details } from './details';
import { ScrollerContext } from './edge-scroll';
import { FieldList } from './field-list';
import type { Editing, EditingProps } from './open-template';
import { limitProblems, secondChoiceProblems } from './problems';
import { publishTemplate, restoreTemplate, saveTemplate, showProblems } from './save-template';
import { StepList } from './step-list';
import { TemplateMenu } from './template-menu';
import { WhichVersionDialog } from './which-version-dialog';
import { nameOfTemplate, problemAt, statusOf } from './words';

const PARTS = [
  { value: 'details', label: 'Details', paths: ['name', 'description', 'keywords'], Content: Details },
  { value: 'fields', label: 'Fields', paths: ['fields', 'checks'], Content: FieldList },
  { value: 'route', label: 'Route', paths: ['route'], Content: StepList },
  { value: 'access', label: 'Access', paths: ['useScope', 'browseScope', 'copyTo'], Content: AccessSettings },
] as const;

type Part = (typeof PARTS)[number];

const ACTIONS = { save: saveTemplate, publish: publishTemplate, restore: restoreTemplate };

function partsWith(problems: FieldErrors): Part[] {
  return PARTS.filter(({ paths }) => paths.some((path) => problemAt(problems, path)));
}

function describeState({ saved, isChanged }: Editing): string {
  const { label } = statusOf(saved);
  if (isChanged) return `${label} · Not saved`;
  return saved?.hasUnpublishedChanges ? `${label} · Saved, not published` : label;
}

export function BuilderScreen({ editing }: EditingProps): ReactElement {
  const { id, definition, saved, isChanged, problems, unreadableLimits } = editing;
  const [part, setPart] = useState<Part>(PARTS[definition.name ? 1 : 0]);
  const [askingVersion, setAskingVersion] = useState(false);
  const scroller = useRef<ScrollView>(null);
  const online = useOnline();

  function show(next: Part = part): void {
    setPart(next);
    scroller.current?.scrollTo({ y: 0, animated: false });
  }

  const sending = useMutation({
    mutationFn: (action: keyof typeof ACTIONS) => ACTIONS[action](id, editing),
    onSuccess: ({ version }, action) =>
      showToast(action === 'save' ? 'Saved. It is not published yet.' : `Version ${version} is published.`),
    onError: (error) => show(partsWith(fieldErrors(error))[0]),
  });

  function publish(): void {
    const [firstFaulty] = partsWith({
      ...checkTemplate(definition),
      ...limitProblems(definition, unreadableLimits),
      ...secondChoiceProblems(definition),
    });
    if (firstFaulty) {
      showProblems(id, definition);
      show(firstFaulty);
    } else sending.mutate('publish');
  }

  const overtaken = hasEditConflict(editing);
  const faulty = partsWith(problems).map(({ label }) => label);
  const blocked = !online || overtaken || sending.isPending;
  const canSave = unreadableLimits.length === 0;
  const hasChanges = isChanged || !!saved?.hasUnpublishedChanges;
  const isLive = saved?.status === 'published' && !hasChanges;
  const isShownInPlace = hasCode(sending.error, 'stale_revision', 'invalid');
  const running = sending.isPending && sending.variables;

  const actions = (
    <>
      <IconButton icon="visibility" label="Preview" onPress={() => router.push(`/admin/templates/${id}/preview`)} />
      <TemplateMenu editing={editing} />
    </>
  );
  const header = (
    <>
      <Header title={nameOfTemplate(definition)} subtitle={describeState(editing)} actions={actions} />
      <View style={styles.parts}>
        <Segments
          label="Parts of the template"
          options={PARTS}
          value={part.value}
          onChange={(chosen) => show(PARTS.find(({ value }) => value === chosen))}
        />
      </View>
    </>
  );
  const footer = (
    <>
      {faulty.length > 0 && (
        <Text role="alert" variant="small" color="danger">
          To {canSave ? 'publish' : 'save or publish'}, fix what is marked in {faulty.join(', ')}.
        </Text>
      )}
      {!online && (
        <Text variant="small" color="muted">
          Connect to save. Your changes stay on this device.
        </Text>
      )}
      <ErrorNotice
        error={isShownInPlace ? undefined : sending.error}
        onRetry={() => sending.mutate(sending.variables ?? 'save')}
      />
      <ButtonRow>
        <Button
          size="large"
          variant="outline"
          label="Save"
          disabled={blocked || !isChanged || !canSave}
          loading={running === 'save'}
          onPress={() => sending.mutate('save')}
        />
        <Button
          size="large"
          label="Publish"
          disabled={blocked || isLive}
          loading={running === 'publish' || running === 'restore'}
          onPress={saved?.status === 'retired' && hasChanges ? () => setAskingVersion(true) : publish}
        />
      </ButtonRow>
    </>
  );
  return (
    <Screen header={header} footer={footer} scrollRef={scroller}>
      {overtaken && <ConflictNotice editing={editing} />}
      <ScrollerContext value={scroller}>
        <part.Content editing={editing} />
      </ScrollerContext>
      {askingVersion && saved && (
        <WhichVersionDialog
          version={saved.version}
          onRestore={() => sending.mutate('restore')}
          onPublishChanges={publish}
          onClose={() => setAskingVersion(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  parts: { ...column, paddingHorizontal: size.gutter, paddingTop: space.md, paddingBottom: space.xs },
});

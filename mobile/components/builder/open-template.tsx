import type { FieldErrors, TemplateDefinition, WorkingCopy } from '@form-approval/core';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';

import { canEditWhole } from './can-edit-whole';
import { limitProblems, secondChoiceProblems, takesLimits } from './problems';
import { useProblems, workingCopyQuery } from './save-template';
import {
  BLANK_TEMPLATE,
  editOf,
  setEdit,
  useTemplateEdits,
  type TemplateEdit,
  type UnreadableLimit,
} from './template-edits';

/** The template that the builder's screens are working on. */
export interface Editing extends TemplateEdit {
  id: string;
  /** The server's working copy, once there is one. */
  saved: WorkingCopy | undefined;
  isChanged: boolean;
  problems: FieldErrors;
  unreadableLimits: UnreadableLimit[];
  change: (changes: Partial<TemplateDefinition>, unreadableLimits?: UnreadableLimit[]) => void;
}

export interface EditingProps {
  editing: Editing;
}

/** Draws a screen on the route's template: this device's changes if there are any, or else the working copy. */
export function OpenTemplate({ screen: Content }: { screen: ComponentType<EditingProps> }): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const edit = useTemplateEdits()[id];
  const query = useQuery({ ...workingCopyQuery(id), enabled: edit?.revision !== 0, staleTime: 0 });
  const saved = query.data;
  const definition = edit?.definition ?? saved ?? BLANK_TEMPLATE;
  const revision = edit?.revision ?? saved?.revision ?? 0;
  const unreadableLimits = edit?.unreadableLimits ?? [];
  const problems = {
    ...useProblems(id, definition),
    ...limitProblems(definition, unreadableLimits),
    ...secondChoiceProblems(definition),
  };

  if (!edit && !saved) {
    return (
      <Screen header={<Header title="Template" />}>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  if (!canEditWhole(definition)) {
    return (
      <Screen header={<Header title={definition.name} />}>
        <EmptyState
          icon="system-update"
          message="Update the app to edit this template."
          hint="It has parts that this version does not know, and saving it from here could lose them."
        />
      </Screen>
    );
  }

  function change(changes: Partial<TemplateDefinition>, limits?: UnreadableLimit[]): void {
    const changed = { ...definition, ...changes };
    const stillUnreadable = (limits ?? unreadableLimits).filter((limit) => takesLimits(changed, limit));
    setEdit(id, { revision, ...editOf(id), definition: changed, unreadableLimits: stillUnreadable });
  }

  const editing = { ...edit, id, definition, revision, saved, isChanged: !!edit, problems, unreadableLimits, change };
  return <Content editing={editing} />;
}

import type { FieldErrors, TemplateDefinition, WorkingCopy } from '@form-approval/core';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import { Header } from '@/components/ui/header';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useProblems, workingCopyQuery } from '@/lib/builder/save-template';
import { BLANK_TEMPLATE, setEdit, useTemplateEdits, type TemplateEdit } from '@/stores/template-edits';

/** The template that the builder's screens are working on. */
export interface Editing extends TemplateEdit {
  id: string;
  /** The server's working copy, once there is one. */
  saved: WorkingCopy | undefined;
  isChanged: boolean;
  problems: FieldErrors;
  change: (changes: Partial<TemplateDefinition>) => void;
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
  const problems = useProblems(id, definition);

  if (!edit && !saved) {
    return (
      <Screen header={<Header title="Template" />}>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  const change: Editing['change'] = (changes) => setEdit(id, { definition: { ...definition, ...changes }, revision });
  return <Content editing={{ id, definition, revision, saved, isChanged: !!edit, problems, change }} />;
}

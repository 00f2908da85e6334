import type { Template } from '@form-approval/core';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { useDraftActions } from '@/hooks/use-draft-actions';
import { hasCode } from '@/lib/api-error';
import { moveToTemplate } from '@/lib/drafts/open-draft';
import { templateQuery } from '@/lib/templates';
import { findDraft, updateDraft, useDraft } from '@/stores/drafts';
import { createFormStore, type FormStore } from '@/stores/form';
import { noteTemplateUse } from '@/stores/recent-templates';

import { DraftNotices } from './draft-notices';
import { FillFooter } from './fill-footer';
import { FillHeader } from './fill-header';
import { FormScreen } from './form-screen';
import { RoutePreview, useRoutePreview } from './route-preview';

const UNAVAILABLE = 'This form is no longer available to you, so it cannot be submitted. Your draft is kept.';

/** A form whose every change goes straight into the draft. */
function createDraftStore(id: string, template: Template): FormStore {
  const store = createFormStore(template.fields, findDraft(id)?.content);
  // Never unsubscribed: a photo that is still being shrunk when the user leaves must reach the draft too.
  store.subscribe(({ content }, previous) => {
    if (content === previous.content) return;
    updateDraft(id, { content, state: 'changed', updatedAt: new Date().toISOString() });
    noteTemplateUse(template.id);
  });
  return store;
}

export function DraftForm({ id, template }: { id: string; template: Template }): ReactElement {
  const [store] = useState(() => createDraftStore(id, template));
  const isReturned = useDraft(id, (draft) => !!draft?.round);
  const urgent = useStore(store, ({ content }) => content.urgent);
  const actions = useDraftActions(id, store);
  const preview = useRoutePreview(store, template, isReturned ? id : undefined);
  const latest = useQuery({ ...templateQuery(template.id), enabled: !isReturned, meta: { persist: false } });

  useEffect(() => {
    if (latest.data) moveToTemplate(id, latest.data);
  }, [id, latest.data]);

  const isUnavailable = !isReturned && hasCode(latest.error, 'not_found', 'template_unavailable');
  const intro = (
    <>
      <DraftNotices id={id} obstacle={isUnavailable ? UNAVAILABLE : preview.data?.problem} />
      {!!template.description && (
        <Text variant="callout" color="secondary">
          {template.description}
        </Text>
      )}
    </>
  );
  return (
    <FormScreen
      store={store}
      intro={intro}
      header={<FillHeader id={id} title={template.name} />}
      footer={<FillFooter id={id} store={store} actions={actions} />}
    >
      <SwitchRow
        label="Urgent"
        help="Goes to the top of the approvers’ lists."
        value={urgent}
        onChange={store.getState().setUrgent}
      />
      {!isUnavailable && <RoutePreview preview={preview} />}
    </FormScreen>
  );
}

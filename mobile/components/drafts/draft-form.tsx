import type { Template } from '@form-approval/core';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { canShowWhole } from '@/components/fields/understood';
import { FormScreen } from '@/components/fill/form-screen';
import { RoutePreview, useRoutePreview } from '@/components/fill/route-preview';
import { usePages } from '@/components/fill/use-pages';
import { useWarnings } from '@/components/fill/use-warnings';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { FormCurrency } from '@/hooks/use-display-context';
import { hasCode } from '@/lib/api/api-error';
import { templateQuery } from '@/lib/cache/templates';
import { useMe } from '@/stores/session';

import { blankDraft } from './blank-draft';
import { isBlankForm, onLatestVersion } from './draft';
import { DraftFooter } from './draft-footer';
import { DraftHeader } from './draft-header';
import { DraftNotices } from './draft-notices';
import { formOf, updateDraft, useDraft } from './draft-store';
import { followCurrency } from './follow-currency';
import { PendingDialog } from './pending-dialog';
import { useDraftActions } from './use-draft-actions';
import { VersionsDialog } from './versions-dialog';

const UNAVAILABLE = 'This form is no longer available to you, so it cannot be submitted. Your draft is kept.';
const TOO_NEW = 'Update the app to submit this form. It has parts that this version cannot show. Your draft is kept.';
const RETIRED = 'This form has been retired, so it cannot be submitted. Your draft is kept.';

/** Moves a draft to its template's latest version. Gives the reason, if the template can no longer be submitted. */
function useLatestTemplate(id: string, template: Template, isReturned: boolean): string | undefined {
  const { data, error } = useQuery({ ...templateQuery(template.id), enabled: !isReturned, meta: { persist: false } });
  useEffect(() => {
    if (!data) return;
    // A form that has only been opened starts again, with the new version's defaults.
    updateDraft(id, (draft) =>
      isBlankForm(draft) && data.version > draft.template.version ? blankDraft(id, data) : onLatestVersion(draft, data),
    );
  }, [id, data]);

  // A returned form keeps its version, even a retired one.
  if (isReturned) return undefined;
  if (hasCode(error, 'not_found', 'template_unavailable')) return UNAVAILABLE;
  return data?.status === 'retired' ? RETIRED : undefined;
}

function useDraftCurrency(id: string): string | undefined {
  const { company } = useMe();
  const currency = useDraft(id, (draft) => draft?.currency);
  useEffect(() => {
    if (currency !== company.currency) updateDraft(id, (draft) => followCurrency(draft, company.currency));
  }, [id, currency, company.currency]);
  return currency;
}

export function DraftForm({ id, template }: { id: string; template: Template }): ReactElement {
  const [store] = useState(() => formOf(id));
  const isReturned = useDraft(id, (draft) => !!draft?.round);
  const currency = useDraftCurrency(id);
  const edition = useStore(store, (state) => state.edition);
  const urgent = useStore(store, ({ content }) => content.urgent);
  const actions = useDraftActions(id, store);
  const preview = useRoutePreview(store, template, isReturned ? id : undefined);
  const unavailable = useLatestTemplate(id, template, isReturned);
  const warnings = useWarnings(store, template.id, id);
  const isFirstPage = usePages(store).index === 0;
  const closeDialog = (): void => actions.showDialog(undefined);

  const intro = (
    <>
      <DraftNotices
        id={id}
        obstacle={unavailable ?? (canShowWhole(template.fields) ? preview.data?.problem : TOO_NEW)}
        onCompare={() => actions.showDialog('versions')}
      />
      {isFirstPage && !!template.description && (
        <Text variant="callout" color="secondary">
          {template.description}
        </Text>
      )}
    </>
  );
  return (
    <FormCurrency value={currency}>
      <FormScreen
        key={edition}
        store={store}
        intro={intro}
        warnings={warnings}
        header={<DraftHeader id={id} title={template.name} />}
        footer={<DraftFooter id={id} store={store} actions={actions} />}
      >
        <SwitchRow
          label="Urgent"
          help="Goes to the top of the approvers’ lists."
          value={urgent}
          onChange={store.getState().setUrgent}
        />
        {!unavailable && <RoutePreview preview={preview} />}
      </FormScreen>
      {actions.dialog === 'pending' && (
        <PendingDialog store={store} onSubmit={actions.submitNow} onClose={closeDialog} />
      )}
      {actions.dialog === 'versions' && <VersionsDialog id={id} onKeepBoth={actions.keepBoth} onClose={closeDialog} />}
    </FormCurrency>
  );
}

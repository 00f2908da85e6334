// The form in which an approver fills in their step's fields.
import {
  checkForm,
  fieldsOfStep,
  pickValues,
  referencesIn,
  startStepValues,
  stepTurnOf,
  withStepValues,
  type Approval,
  type Field,
  type StepTurn,
  type Values,
} from '@form-approval/core';
import type { FormRecord } from '@form-approval/core/api';
import { createContext, useEffect, useEffectEvent, useState } from 'react';

import { describeMissingFiles, refusedFields, uploadFiles } from '@/components/drafts/draft-files';
import { findStepDraft, setStepDraft, useAreStepDraftsRestored } from '@/components/drafts/step-drafts';
import { currentDefaultFacts } from '@/components/fields/default-facts';
import { EMPTY_CONTENT, type FormContent } from '@/components/fields/form-state';
import { createFormStore, type FormStore } from '@/components/fields/form-store';
import { fieldErrors } from '@/lib/api/api-error';
import { refreshOpenLists } from '@/lib/cache/kept-lists';
import { haptic } from '@/lib/device/haptics';
import { ownerKey, useMe } from '@/stores/session';

export interface StepForm {
  /** Where its draft is kept. */
  place: string;
  store: FormStore;
  /** Takes in what a step alongside has entered. What is typed here stays. */
  follow: (record: FormRecord, turn: StepTurn) => void;
  /** Checks the answers and uploads their files, then gives them to `approve`. */
  send: (approve: (values: Values) => Promise<void>) => Promise<void>;
}

export const StepFormContext = createContext<StepForm | undefined>(undefined);

function blankContent({ template, values }: FormRecord, step: number): FormContent {
  const facts = currentDefaultFacts();
  const people = [facts.me, facts.manager].flatMap((person) => (person ? [[person.id, person.name] as const] : []));
  return {
    ...EMPTY_CONTENT,
    values: startStepValues(template.fields, step, values, facts),
    people: Object.fromEntries(people),
  };
}

/** Nothing of the applicant's is kept in a step's draft, which may outlast the right to read the form. */
function ownPartOf(content: FormContent, ownFields: readonly Field[]): FormContent {
  const values = pickValues(ownFields, content.values);
  const named = [...referencesIn(ownFields, values, 'user'), ...referencesIn(ownFields, values, 'record')];
  const people = Object.entries(content.people).filter(([id]) => named.some((one) => one.id === id));
  return { ...content, values, people: Object.fromEntries(people) };
}

function openStepForm(place: string, record: FormRecord, turn: StepTurn): StepForm {
  const { template } = record;
  const ownFields = fieldsOfStep(template.fields, turn.step);
  const uploadedIds = new Set<string>();
  const within = ({ values, people }: FormRecord, own: FormContent): FormContent => ({
    ...own,
    values: withStepValues(template.fields, turn.step, values, own.values),
    people: { ...people, ...own.people },
  });

  const start = within(record, findStepDraft(place) ?? blankContent(record, turn.step));
  const store = createFormStore({ ...template, turn }, start, (content) =>
    setStepDraft(place, ownPartOf(content, ownFields)),
  );

  async function upload(values: Values): Promise<void> {
    const { content } = store.getState();
    const due = referencesIn(ownFields, values, 'attachment').filter(({ id }) => !uploadedIds.has(id));
    const missing = await uploadFiles(record.id, due, { known: content.files, onSent: (id) => uploadedIds.add(id) });
    if (missing.length > 0) throw refusedFields(describeMissingFiles({ template, content }, missing));
  }

  async function send(approve: (values: Values) => Promise<void>): Promise<void> {
    await Promise.all(Object.values(store.getState().pending).map(({ arrival }) => arrival));
    if (!store.getState().validate()) {
      haptic('error');
      throw refusedFields(checkForm(store.getState().resolved));
    }

    const values = pickValues(ownFields, store.getState().resolved.values);
    store.setState({ locked: true });
    try {
      await upload(values);
      await approve(values);
      setStepDraft(place, undefined);
    } catch (error) {
      store.getState().showRefusals(fieldErrors(error));
      refreshOpenLists();
      throw error;
    } finally {
      store.setState({ locked: false });
    }
  }

  function follow(latest: FormRecord, latestTurn: StepTurn): void {
    const { content, load } = store.getState();
    load({ ...template, turn: latestTurn }, within(latest, ownPartOf(content, ownFields)));
  }

  return { place, store, follow, send };
}

/** The form for this task's fields, if it has any. */
export function useStepForm(record: FormRecord, task: Approval | undefined): StepForm | undefined {
  const turn = stepTurnOf(record, task, record.template.fields);
  const owner = ownerKey(useMe());
  const place = useAreStepDraftsRestored() && task && turn ? `${owner}/${record.id}/${task.stepId}` : undefined;
  const [form, setForm] = useState<StepForm>();
  if (form?.place !== place) setForm(place && turn ? openStepForm(place, record, turn) : undefined);

  // Within a round, the values change only when a step that was pending is no longer.
  const pendingSteps = turn?.pending.join();
  const follow = useEffectEvent(() => {
    if (turn) form?.follow(record, turn);
  });
  useEffect(() => follow(), [pendingSteps]);
  return form;
}

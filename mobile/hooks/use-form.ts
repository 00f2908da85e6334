import type { FieldErrors } from '@form-approval/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { fieldErrors } from '@/lib/api/api-error';
import { haptic } from '@/lib/device/haptics';

interface FormOptions<Values> {
  initial: Values;
  /** What is wrong with the values, by key. Nothing is sent while anything is. */
  check?: (values: Values) => Partial<Record<keyof Values, string | false>>;
  /** An editor sends only `changes`, or it would undo what someone else has saved since it opened. */
  send: (values: Values, changes: Changes<Values>) => Promise<unknown>;
}

/** The values that the user has changed, as the body of a PATCH: a cleared one is null. */
type Changes<Values> = { [Key in keyof Values]?: undefined extends Values[Key] ? Values[Key] | null : Values[Key] };

export interface Form<Values> {
  values: Values;
  /** Whether anything differs from the initial values. */
  changed: boolean;
  sending: boolean;
  /** A failure that belongs to no field. */
  failure: Error | null;
  submit: () => void;
  /** Props for a select, a person select or the like. */
  choice: <Key extends keyof Values & string>(
    key: Key,
  ) => { value: Values[Key]; onChange: (value: Values[Key]) => void; error?: string };
  /** Props for a TextField. */
  text: (key: TextKey<Values>) => TextProps;
  /** Props for the field whose return key submits the form. */
  lastText: (key: TextKey<Values>) => TextProps & { enterKeyHint: 'go'; onSubmitEditing: () => void };
}

interface TextProps {
  value: string;
  onChangeText: (text: string) => void;
  error?: string;
}

type TextKey<Values> = { [Key in keyof Values]: Values[Key] extends string ? Key : never }[keyof Values] & string;

/** A small form of fixed fields: checked on the device first, with the server's field errors shown in place. */
export function useForm<Values extends object>({ initial, check, send }: FormOptions<Values>): Form<Values> {
  // Only edits are held, so untouched fields follow `initial` when a fresher copy of it arrives.
  const [edits, setEdits] = useState<Partial<Values>>({});
  const values = { ...initial, ...edits };
  const changedEntries = Object.entries(edits)
    .filter(([key, value]) => JSON.stringify(value) !== JSON.stringify(initial[key as keyof Values]))
    .map(([key, value]): [string, unknown] => [key, value ?? null]);
  const [tried, setTried] = useState(false);
  const sending = useMutation({
    mutationFn: (sent: [Values, Changes<Values>]) => send(...sent),
    onError: () => haptic('error'),
  });
  const problems = Object.entries(check?.(values) ?? {}).filter(([, problem]) => problem);
  const refused = fieldErrors(sending.error);
  const errors = { ...refused, ...(tried && (Object.fromEntries(problems) as FieldErrors)) };

  function submit(): void {
    setTried(true);
    if (problems.length > 0) haptic('error');
    else if (!sending.isPending) sending.mutate([values, Object.fromEntries(changedEntries) as Changes<Values>]);
  }

  function set(key: string, value: unknown): void {
    if (sending.isError) sending.reset();
    setEdits((current) => ({ ...current, [key]: value }));
  }

  function text(key: TextKey<Values>): TextProps {
    return { value: values[key] as string, onChangeText: (typed) => set(key, typed), error: errors[key] };
  }

  return {
    values,
    changed: changedEntries.length > 0,
    sending: sending.isPending,
    failure: Object.keys(refused).some((key) => key in values) ? null : sending.error,
    submit,
    choice: (key) => ({ value: values[key], onChange: (value) => set(key, value), error: errors[key] }),
    text,
    lastText: (key) => ({ ...text(key), enterKeyHint: 'go', onSubmitEditing: submit }),
  };
}

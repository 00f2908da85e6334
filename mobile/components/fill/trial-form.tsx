import type { TemplateDefinition } from '@form-approval/core';
import { useState, type ReactElement, type ReactNode } from 'react';

import { startContent } from '@/components/fields/default-facts';
import { EMPTY_CONTENT } from '@/components/fields/form-state';
import { createFormStore } from '@/components/fields/form-store';
import { Header } from '@/components/ui/header';
import { showToast } from '@/components/ui/toast';

import { FormScreen } from './form-screen';
import { OnwardButton } from './onward-button';

interface TrialFormProps {
  template: Pick<TemplateDefinition, 'name' | 'fields' | 'checks'>;
  onBack?: () => void;
  /** Shown above the fields. */
  intro?: ReactNode;
  /** Shown below the fields. */
  children?: ReactNode;
}

/** A whole screen on which a template can be tried as employees will fill it in. Nothing is saved or sent. */
export function TrialForm({ template, onBack, intro, children }: TrialFormProps): ReactElement {
  const [store] = useState(() => createFormStore(template, { ...EMPTY_CONTENT, ...startContent(template.fields) }));

  function check(): void {
    if (store.getState().validate()) showToast('These answers could be submitted.');
  }

  return (
    <FormScreen
      store={store}
      intro={intro}
      header={<Header title={template.name} subtitle="Preview: nothing is saved" onBack={onBack} />}
      footer={<OnwardButton store={store} label="Check answers" onPress={check} />}
    >
      {children}
    </FormScreen>
  );
}

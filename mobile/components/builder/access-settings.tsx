import { isEmptyScope, NOBODY } from '@form-approval/core';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { SwitchRow } from '@/components/ui/switch-row';

import type { EditingProps } from './open-template';
import { ScopeEditor } from './scope-editor';
import { problemAt } from './words';

export function AccessSettings({ editing: { definition, problems, change } }: EditingProps): ReactElement {
  const { copyTo = NOBODY } = definition;
  const [wantsCopies, setWantsCopies] = useState(false);
  const isCopyToShown = !isEmptyScope(copyTo) || (wantsCopies && !definition.confidential);
  return (
    <>
      <ScopeEditor
        title="Who may use it"
        help="They find the form in New."
        value={definition.useScope}
        error={problemAt(problems, 'useScope')}
        onChange={(useScope) => change({ useScope })}
      />
      <SwitchRow
        label="Confidential"
        help="Nobody may browse its records. They reach only people whom the route names, and never anyone chosen in a Person field."
        value={definition.confidential}
        onChange={(confidential) => change({ confidential })}
      />
      {!definition.confidential && (
        <ScopeEditor
          title="Who may browse it"
          help="They can read and export every submitted record. Applicants and approvers always see their own."
          value={definition.browseScope}
          error={problemAt(problems, 'browseScope')}
          onChange={(browseScope) => change({ browseScope })}
        />
      )}
      {isCopyToShown ? (
        <ScopeEditor
          title="Who gets a copy"
          help="They are told when a form is approved, and can then read it under Copied in To Do."
          value={copyTo}
          error={problemAt(problems, 'copyTo')}
          onChange={(scope) => {
            setWantsCopies(true);
            change({ copyTo: scope });
          }}
        />
      ) : (
        !definition.confidential && (
          <Button
            variant="outline"
            icon="add"
            label="Copy approved forms to others"
            onPress={() => setWantsCopies(true)}
          />
        )
      )}
    </>
  );
}

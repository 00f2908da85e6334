import { fieldsBehindRoute, withUntickedBoxes } from '@form-approval/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { createFormStore } from '@/components/fields/form-store';
import { FormScreen } from '@/components/fill/form-screen';
import { PlannedSteps } from '@/components/fill/planned-steps';
import { useSettled } from '@/components/fill/use-settled';
import { PersonSelect } from '@/components/people/person-select';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Header } from '@/components/ui/header';
import { Notice } from '@/components/ui/notice';
import { useOnline } from '@/hooks/use-online';
import { api } from '@/lib/api';
import { useMe } from '@/stores/session';

import type { EditingProps } from './open-template';
import { nameOfTemplate } from './words';

/** Shows who would be asked if some person sent some answers. It asks only for the answers that the route depends on. */
export function TryRouteScreen({ editing: { definition } }: EditingProps): ReactElement {
  const { fields, route, confidential } = definition;
  const online = useOnline();
  const myId = useMe().user.id;
  const [applicantId, setApplicantId] = useState(myId);
  const [store] = useState(() =>
    createFormStore({
      fields: fieldsBehindRoute(definition).map((field) => ({ ...field, section: undefined, required: false })),
    }),
  );
  const values = useSettled(store, ({ content }) => withUntickedBoxes(fields, content.values));
  const body = { template: { fields, route, confidential }, applicantId, values };
  const { data, error, refetch } = useQuery({
    queryKey: ['route trial', body],
    queryFn: ({ signal }) => api('POST /templates/try-route', { body, signal }),
    placeholderData: online ? keepPreviousData : undefined,
    gcTime: 0,
  });

  return (
    <FormScreen
      store={store}
      header={<Header title="Try the route" subtitle={nameOfTemplate(definition)} />}
      footer={null}
      intro={
        <PersonSelect label="Sent by" required value={applicantId} onChange={(id) => setApplicantId(id ?? myId)} />
      }
    >
      {!!data?.problem && <Notice tone="danger" title="They could not submit it" message={data.problem} />}
      {error ? (
        <ErrorNotice error={error} onRetry={() => void refetch()} />
      ) : (
        <PlannedSteps
          steps={data?.steps}
          otherwise={online ? 'Looking up the approvers…' : 'Connect to try the route.'}
        />
      )}
    </FormScreen>
  );
}

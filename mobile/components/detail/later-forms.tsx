import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RelatedFormRow, useRelatedForms } from '@/components/fields/related-form-row';
import { Section } from '@/components/ui/section';

/** The forms that name this one, such as the claims of a trip. */
export function LaterForms({ recordId }: { recordId: string }): ReactElement | null {
  const { later = [] } = useRelatedForms(recordId) ?? {};
  if (later.length === 0) return null;
  return (
    <Section title="Later forms">
      <View>
        {later.map((form) => (
          <RelatedFormRow key={form.id} {...form} />
        ))}
      </View>
    </Section>
  );
}

import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { MenuRow } from '@/components/ui/menu-row';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { apiPages } from '@/lib/cache/queries';
import { formatInstant } from '@/lib/format/dates';

export default function AuditScreen(): ReactElement {
  const trail = useInfiniteQuery({ ...apiPages('GET /audit'), meta: { persist: false } });
  return (
    <Screen scroll={false} header={<Header title="Audit trail" />}>
      <PagedList
        query={trail}
        renderItem={({ summary, at, actor }) => (
          <MenuRow label={summary} detail={[formatInstant(at), actor?.name].filter(Boolean).join(' · ')} />
        )}
        empty={<EmptyState icon="history" message="Nothing has happened yet." />}
      />
    </Screen>
  );
}

import { countSetupIssues } from '@form-approval/core';
import { useQuery } from '@tanstack/react-query';
import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AdminNotices } from '@/components/admin/admin-notices';
import { colleaguesQuery } from '@/components/people/use-people';
import { Card } from '@/components/ui/card';
import { Header } from '@/components/ui/header';
import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { StatusPill } from '@/components/ui/status-pill';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/theme';
import { useFontScale } from '@/hooks/use-font-scale';
import { apiQuery } from '@/lib/cache/queries';
import { useMe } from '@/stores/session';

interface Tile {
  title: string;
  detail: string;
  icon: IconName;
  href: Href;
  flag?: string | false;
}

const NARROWEST_TILE = 136;

export default function AdminScreen(): ReactElement {
  const { company } = useMe();
  const fontScale = useFontScale();
  const setup = useQuery(apiQuery('GET /setup')).data;
  const isAlone = useQuery(colleaguesQuery).data?.items.length === 1;
  const issues = setup ? countSetupIssues(setup) : 0;
  const notJoined = setup?.notJoined ?? 0;
  const tiles: Tile[] = [
    {
      title: 'Set-up',
      detail: 'What would block or misroute a form',
      icon: 'checklist',
      href: '/admin/setup',
      flag: issues > 0 && `${issues} to fix`,
    },
    {
      title: 'Invitations',
      detail: 'Share, print or revoke',
      icon: 'qr-code-2',
      href: '/admin/invitations',
      flag: notJoined > 0 && `${notJoined} open`,
    },
    { title: 'People', detail: 'Managers, roles and access', icon: 'groups', href: '/admin/people' },
    { title: 'Import staff', detail: 'From an Excel or CSV list', icon: 'upload-file', href: '/admin/import' },
    { title: 'Departments', detail: 'Structure and heads', icon: 'account-tree', href: '/admin/departments' },
    {
      title: 'Templates',
      detail: 'Fields, routes and permissions',
      icon: 'dashboard-customize',
      href: '/admin/templates',
    },
    {
      title: 'Shared lists',
      detail: 'Cost centres, projects and rates',
      icon: 'format-list-bulleted',
      href: '/admin/lists',
    },
    {
      title: 'Waiting forms',
      detail: 'See who holds them, and reassign',
      icon: 'hourglass-top',
      href: '/admin/waiting',
    },
    { title: 'Company', detail: 'Time zone and currency', icon: 'public', href: '/admin/company' },
    { title: 'Working week', detail: 'Days, hours and holidays', icon: 'event', href: '/admin/calendar' },
    { title: 'Audit trail', detail: 'Sign-ins and changes', icon: 'history', href: '/admin/audit' },
  ];
  return (
    <Screen header={<Header title="Administration" subtitle={company.name} />}>
      <AdminNotices />
      {isAlone && (
        <Notice
          icon="waving-hand"
          title="Start with your people"
          message="Your forms are ready. Import your staff list and hand out the invitations. Set-up then shows what is left."
          action={{ label: 'Choose a staff list', onPress: () => router.push('/admin/import') }}
        />
      )}
      <View style={styles.grid}>
        {tiles.map(({ title, detail, icon, href, flag }) => (
          <Card
            key={title}
            onPress={() => router.push(href)}
            style={[styles.tile, { minWidth: NARROWEST_TILE * fontScale }]}
          >
            <View style={styles.top}>
              <IconTile icon={icon} size={40} />
              {!!flag && <StatusPill label={flag} tone="warning" />}
            </View>
            <View style={styles.words}>
              <Text variant="strong">{title}</Text>
              <Text variant="small" color="muted">
                {detail}
              </Text>
            </View>
          </Card>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  tile: { flexGrow: 1, flexBasis: '40%' },
  top: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: space.xs },
  words: { gap: 2 },
});

import type { Department } from '@form-approval/core';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { DepartmentSheet } from '@/components/admin/department-sheet';
import { asTree } from '@/components/people/department-tree';
import { Button } from '@/components/ui/button';
import { Header } from '@/components/ui/header';
import { MenuRow } from '@/components/ui/menu-row';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { space } from '@/constants/theme';
import { apiQuery } from '@/lib/cache/queries';

const DEEPEST_INDENT = 4;

export default function DepartmentsScreen(): ReactElement {
  const departments = useQuery(apiQuery('GET /departments'));
  const [editing, setEditing] = useState<Partial<Department>>();
  return (
    <Screen
      header={<Header title="Departments" />}
      footer={<Button label="Add department" icon="add" size="large" onPress={() => setEditing({})} />}
    >
      <QueryView query={departments}>
        {({ items }) => (
          <View>
            {asTree(items).map((department) => (
              <View key={department.id} style={{ paddingLeft: Math.min(department.depth, DEEPEST_INDENT) * space.lg }}>
                <MenuRow
                  icon={department.depth === 0 ? 'apartment' : 'subdirectory-arrow-right'}
                  label={department.name}
                  detail={department.headName ? `Head: ${department.headName}` : 'No head'}
                  onPress={() => setEditing(department)}
                />
              </View>
            ))}
          </View>
        )}
      </QueryView>
      {editing && <DepartmentSheet department={editing} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}

import { refresh } from '@/lib/cache/queries';

/** After any change to people, departments or invitations. */
export function refreshPeople(): void {
  refresh(
    'GET /users',
    'GET /users/:id',
    'GET /departments',
    'GET /roles',
    'GET /setup',
    'GET /me',
    'GET /records/waiting',
  );
}

import { route, type App } from '../../http';
import { withSpreadsheet } from '../../spreadsheets/receive-spreadsheet';
import { importPeople, previewImport } from './import-people';
import { SAMPLE_STAFF_LIST } from './sample';

export function importRoutes(app: App): void {
  route(app, 'POST /users/import', ({ services, caller, query, request }) =>
    withSpreadsheet(request, caller.company.id, async (file) => {
      const { readStaffList } = await import('./read-staff-list');
      const list = await readStaffList(file);
      return query.dryRun === 'true' ? previewImport(services, caller, list) : importPeople(services, caller, list);
    }),
  );

  route(app, 'GET /users/import/sample', ({ reply }) => {
    void reply
      .type('text/csv; charset=utf-8')
      .header('content-disposition', 'attachment; filename="sample-staff-list.csv"');
    return SAMPLE_STAFF_LIST;
  });
}

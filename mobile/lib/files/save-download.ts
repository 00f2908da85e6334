import type { EndpointName, Sent } from '@form-approval/core/api';
import axios from 'axios';

import { apiPath } from '@/lib/api';

import { downloadTo } from './download-to';
import { shareWritten } from './share-file';

/** Hands an endpoint's CSV file to the user. The system writes it straight to disk, so it may be of any size. */
export function saveDownload<Name extends EndpointName>(
  name: Name,
  query: Sent<Name, 'query'>,
  title: string,
): Promise<void> {
  const path = axios.getUri({ url: apiPath(name), params: query });
  return shareWritten({ name: `${title}.csv`, mime: 'text/csv' }, (file) => downloadTo(file, path));
}

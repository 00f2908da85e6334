import type { EndpointName, Sent } from '@form-approval/core/api';
import axios from 'axios';
import { File } from 'expo-file-system';

import { api, apiPath } from './api';
import { authHeaders, serverUrl } from './http';
import { shareWritten } from './share-file';

/** Hands an endpoint's CSV file to the user. The system writes it straight to disk, so it may be of any size. */
export function saveDownload<Name extends EndpointName>(
  name: Name,
  query: Sent<Name, 'query'>,
  title: string,
): Promise<void> {
  const url = axios.getUri({ url: serverUrl(apiPath(name)), params: query });
  return shareWritten({ name: `${title}.csv`, mime: 'text/csv' }, async (file) => {
    try {
      await File.downloadFileAsync(url, file, { headers: authHeaders(), idempotent: true });
    } catch (error) {
      // A failed download keeps no reply, so an ordinary call finds out whether the connection or the session is gone.
      await api('GET /me');
      throw error;
    }
  });
}

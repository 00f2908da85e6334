import { EXPORT_MIME_TYPES, type ExportFormat } from '@form-approval/core';
import type { EndpointName, Sent } from '@form-approval/core/api';
import axios from 'axios';

import { apiPath } from '@/lib/api';

import { downloadTo } from './download-to';
import { shareWritten } from './share-file';

/** Hands an endpoint's spreadsheet to the user. The system writes it straight to disk, so it may be of any size. */
export function saveDownload<Name extends EndpointName>(
  name: Name,
  query: Sent<Name, 'query'>,
  title: string,
  format: ExportFormat,
): Promise<void> {
  const path = axios.getUri({ url: apiPath(name), params: query });
  return shareWritten({ name: `${title}.${format}`, mime: EXPORT_MIME_TYPES[format] }, (file) =>
    downloadTo(file, path),
  );
}

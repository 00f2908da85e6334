import { route, type App } from '../http';
import { presentAttachment } from '../records/record-attachments';
import { downloadAttachment, downloadThumbnail } from './download-attachment';
import { receiveUpload } from './receive-upload';
import { uploadAttachment } from './upload-attachment';

export function attachmentRoutes(app: App): void {
  const { services } = app;

  route(app, 'POST /attachments', async ({ caller, request }) =>
    presentAttachment(await receiveUpload(request, (upload) => uploadAttachment(services, caller, upload))),
  );
  route(app, 'GET /attachments/:id', async ({ caller, params, query, reply }) => {
    const download = query.size === 'thumbnail' ? downloadThumbnail : downloadAttachment;
    const { headers, content } = await download(services, caller, params.id);
    void reply.headers(headers);
    return content;
  });
}

import { delMany, get, keys, set } from 'idb-keyval';

import { callServer } from '@/lib/api/http';
import { currentOwner } from '@/stores/session';

import type { deviceFiles as onPhone } from './device-files';
import { isPicture } from './file-info';

/** Version 0.1.0 kept Blobs, which Safari refuses to store in a private window. */
type KeptFile = { bytes: ArrayBuffer; type: string } | Blob;

const uris = new Map<string, string>();
const downloads = new Map<string, Blob>();

const keyOf = (id: string): string => `draft-file/${currentOwner()}/${id}`;
const blobAt = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

async function find(id: string): Promise<Blob | undefined> {
  const kept = await get<KeptFile>(keyOf(id));
  if (!kept) return downloads.get(id);
  return kept instanceof Blob ? kept : new Blob([kept.bytes], { type: kept.type });
}

function addressFor(id: string, blob: Blob): string {
  const uri = uris.get(id) ?? URL.createObjectURL(blob);
  uris.set(id, uri);
  return uri;
}

/** A browser keeps drafts' files in IndexedDB, and downloads in memory. */
export const deviceFiles: typeof onPhone = {
  sizeOf: async (uri) => (await blobAt(uri)).size,

  async keep(id, uri) {
    const picked = await blobAt(uri);
    // A picked file is only a pointer to the disk, where it may change or go, so its bytes are copied.
    await set(keyOf(id), { bytes: await picked.arrayBuffer(), type: picked.type } satisfies KeptFile);
  },

  writeTemporary: (content, type) => URL.createObjectURL(new Blob([content], { type })),

  dropTemporary: async (uri) => URL.revokeObjectURL(uri),

  async download(id, path, info) {
    const content = await callServer<ArrayBuffer>({ url: path, responseType: 'arraybuffer' });
    const blob = new Blob([content], { type: isPicture(info) ? info.mime : 'application/octet-stream' });
    downloads.set(id, blob);
    return addressFor(id, blob);
  },

  async uriOf(id) {
    const blob = await find(id);
    return blob ? addressFor(id, blob) : uris.get(id);
  },

  read: async (uri) => (await blobAt(uri)).arrayBuffer(),

  async readAsDataUri(uri) {
    const reader = new FileReader();
    reader.readAsDataURL(await blobAt(uri));
    await new Promise((ended) => (reader.onloadend = ended));
    if (reader.error) throw reader.error;
    return reader.result as string;
  },

  uploadPart: blobAt,

  async keptIds() {
    const prefix = keyOf('');
    return (await keys<string>()).filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  },

  async release(ids) {
    await delMany(ids.map(keyOf));
  },

  forgetDownloads() {
    for (const uri of uris.values()) URL.revokeObjectURL(uri);
    uris.clear();
    downloads.clear();
  },
};

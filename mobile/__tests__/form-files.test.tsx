import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { Directory, File, Paths } from 'expo-file-system';
import { Linking, Platform } from 'react-native';
import PhoneFormData from 'react-native/Libraries/Network/FormData';

import { attachmentUri } from '@/lib/files/attachments';
import { safeFileName } from '@/lib/files/safe-file-name';
import { currentOwner, endSession } from '@/stores/session';
import { createCompany, nativeView, openApp, pressBack, publishTemplate, tap } from '@/testing';
import { native, permission } from '@/testing/native-modules';

const { getDocumentAsync } = native.ExpoDocumentPicker;
const { launchImageLibraryAsync } = native.ExponentImagePicker;
const { viewDocument } = native.RNDocumentViewer;
const { shareAsync } = native.ExpoSharing;

const PDF = '%PDF-1.4\n%%EOF\n';
const SMALL_JPEG = new Uint8Array([0xff, 0xd8, 0xff, 0xda, 0, 2, 7, 0xff, 0xd9]);
const JPEG_WITH_POSITION = new Uint8Array([
  0xff,
  0xd8,
  0xff,
  0xe1,
  0,
  5,
  ...Buffer.from('GPS'),
  ...SMALL_JPEG.slice(2),
]);

// On a phone, the networking layer reads each `{ uri }` part from disk. Here the same is done for Node's.
const NodeFormData = FormData;
globalThis.FormData = PhoneFormData;
axios.interceptors.request.use((config) => {
  if (!(config.data instanceof PhoneFormData)) return config;
  const data = new NodeFormData();
  for (const { fieldName, string, uri, name, type } of config.data.getParts()) {
    if (uri) data.append(fieldName, new Blob([new File(uri).bytesSync()], { type }), name);
    else data.append(fieldName, string);
  }
  return { ...config, data };
});

function cached(name, content) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  return file;
}

async function openForm() {
  const company = await createCompany();
  const template = await publishTemplate(company.admin, {
    fields: [{ key: 'proof', label: 'Proof', type: 'attachment' }],
  });
  const id = crypto.randomUUID();
  await openApp(company.employee, `/fill/${id}?template=${template.id}`);
  return { ...company, id };
}

async function pick(...files) {
  const assets = files.map(([name, content], at) => ({
    name,
    uri: cached(`${at}.pdf`, content).uri,
    mimeType: 'application/pdf',
  }));
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets });
  await tap('Attach a file to Proof');
}

test('a photo is shrunk, files outlive the cache, and an approver can read them under their own names', async () => {
  const { employee, manager, id } = await openForm();
  const context = {
    size: { width: 3024, height: 4032 },
    resize: (size) => Object.assign(context, { size }),
    renderAsync: async () => ({
      ...context.size,
      release() {},
      saveAsync: async () => cached('small.jpg', SMALL_JPEG),
    }),
    release: jest.fn(),
  };
  native.ExpoImageManipulator.manipulate.mockReturnValue(context);
  native.ExpoCamera.ViewPrototypes.ExpoCamera.takePicture.mockResolvedValue(cached('full.jpg', JPEG_WITH_POSITION));

  await tap('Take a photo for Proof');
  await screen.findByRole('button', { name: 'Take photo' });
  await pressBack();
  await tap('Take a photo for Proof');
  await screen.findByRole('button', { name: 'Take photo' });
  fireEvent(nativeView(/ExpoCamera/), 'cameraReady');
  await tap('Take photo');
  await tap(/^Open Photo .*\.jpg/);
  await screen.findByRole('button', { name: 'Zoom in' });
  await pressBack();
  expect(context.size).toEqual({ width: 1200, height: 1600 });
  expect(context.release).toHaveBeenCalled();
  await pick(['發票 "A" 100%.pdf', PDF]);
  await screen.findByRole('button', { name: /^Open 發票/ });

  expect(['small.jpg', '0.pdf'].filter((name) => new File(Paths.cache, name).exists)).toEqual([]);

  for (const entry of Paths.cache.list()) entry.delete();
  await openApp(employee, `/fill/${id}`);
  await tap('Submit');
  await screen.findAllByText(/FIN-\d{8}-0001/);
  const { attachments } = await employee.api.call('GET /records/:id', { params: { id } });
  expect(attachments.sort((a, b) => a.sizeBytes - b.sizeBytes)).toMatchObject([
    { mime: 'image/jpeg', sizeBytes: SMALL_JPEG.length },
    { mime: 'application/pdf', fileName: '發票 "A" 100%.pdf' },
  ]);
  expect(new Directory(Paths.document, 'drafts', currentOwner()).list()).toEqual([]);

  await openApp(manager, `/records/${id}`);
  await tap(/^Open 發票/);
  await waitFor(() => expect(viewDocument).toHaveBeenCalled());
  const [uri, ...options] = viewDocument.mock.lastCall;
  expect(options.slice(0, 3)).toEqual(['read', 'application/pdf', '發票 "A" 100%.pdf']);
  expect(new File(uri).textSync()).toBe(PDF);
  expect(shareAsync).not.toHaveBeenCalled();

  viewDocument.mockRejectedValueOnce({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });
  await tap(/^Open 發票/);
  await waitFor(() => expect(shareAsync).toHaveBeenCalledWith(uri, expect.anything()));
  await expect(attachmentUri(crypto.randomUUID(), attachments[0])).rejects.toMatchObject({ code: 'not_found' });
});

test('a picture picked as a file keeps its pixels and loses its position, and the user’s own file stays', async () => {
  await openForm();
  const original = new File('content://documents/scan');
  original.create({ intermediates: true });
  original.write(JPEG_WITH_POSITION);
  native.ExpoImageManipulator.manipulate.mockClear();
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri: original.uri, name: 'scan.jpg', mimeType: 'image/jpeg' }] });
  await tap('Attach a file to Proof');
  await screen.findByRole('button', { name: 'Remove scan.jpg' });

  const [kept] = new Directory(Paths.document, 'drafts', currentOwner()).list();
  expect([...kept.bytesSync()]).toEqual([...SMALL_JPEG]);
  expect(native.ExpoImageManipulator.manipulate).not.toHaveBeenCalled();
  expect(getDocumentAsync.mock.lastCall[0].copyToCacheDirectory).toBe(Platform.OS === 'ios');
  expect([...original.bytesSync()]).toEqual([...JPEG_WITH_POSITION]);
});

test.each([
  ['scan[1].pdf', 'scan_1_.pdf'],
  ['a^b{c}\n.pdf', 'a_b_c__.pdf'],
  ['Größe (2) 😀.pdf', 'Größe (2) 😀.pdf'],
  [`${'發'.repeat(100)}.pdf`, `${'發'.repeat(80)}.pdf`],
  ['..', '_.'],
])('a file is handed over under a name that the phone accepts (%#)', (name, expected) => {
  expect(safeFileName(name)).toBe(expected);
});

test('files past the limits are named and left out, and a refused camera leads to settings', async () => {
  await openForm();
  const eleven = Array.from({ length: 11 }, (_, at) => [`page ${at + 1}.pdf`, PDF]);
  await pick(['huge.pdf', new Uint8Array(20 * 1024 ** 2 + 1)], ['empty.pdf', ''], ...eleven);

  expect(await screen.findByText(/was not attached/)).toHaveTextContent(
    '“huge.pdf” was not attached. A file can be at most 20 MB. “empty.pdf” was not attached. The file is empty. ' +
      '“page 11.pdf” was not attached. Attach at most 10 files.',
  );
  expect(screen.getAllByRole('button', { name: /^Open page/ })).toHaveLength(10);
  expect(screen.queryByRole('button', { name: 'Attach a file to Proof' })).toBeNull();

  await tap('Remove page 1.pdf');
  await tap('Remove');
  if (Platform.OS === 'ios') {
    const screenshot = { uri: cached('1.png', SMALL_JPEG).uri, fileName: 'IMG_0001.png', mimeType: 'image/png' };
    launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets: [screenshot] });
    await tap('Choose photos for Proof');
    await tap('Remove IMG_0001.png');
    await tap('Remove');
  }
  native.ExpoCamera.requestCameraPermissionsAsync.mockResolvedValue(permission('denied'));
  await tap('Take a photo for Proof');
  await screen.findByText('Camera access is off');
  await tap('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('the copy of a file that was picked for an import goes with the session', async () => {
  await openForm();
  const folder = new Directory(Paths.cache, 'DocumentPicker');
  folder.create();
  const copy = cached('DocumentPicker/staff.csv', 'name,email');
  act(() => endSession('expired'));
  await waitFor(() => expect(copy.exists).toBe(false));
});

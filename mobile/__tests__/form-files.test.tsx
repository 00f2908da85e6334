import { screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { useCameraPermissions } from 'expo-camera';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import PhoneFormData from 'react-native/Libraries/Network/FormData';

import { currentOwner } from '@/stores/session';
import { createCompany, openApp, pressBack, publishTemplate, tap } from '@/testing';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));
jest.mock('expo-camera', () => {
  const { useEffect, useImperativeHandle } = require('react');
  return {
    useCameraPermissions: jest.fn(),
    CameraView: function CameraView({ ref, onCameraReady }) {
      useImperativeHandle(ref, () => ({ takePictureAsync: async () => ({ uri: 'file:///camera/full-size.jpg' }) }));
      // eslint-disable-next-line react-hooks/exhaustive-deps -- the camera says so once
      useEffect(() => onCameraReady(), []);
      return null;
    },
  };
});

const PDF = '%PDF-1.4\n%%EOF\n';
const SMALL_JPEG = new Uint8Array([0xff, 0xd8, 0xff, 0xe0, 1, 2, 3]);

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

test('a photo is shrunk, files outlive the cache, and an approver can share them under their own names', async () => {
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
  ImageManipulator.manipulate.mockReturnValue(context);
  useCameraPermissions.mockReturnValue([{ granted: true }]);

  await tap('Take a photo for Proof');
  await screen.findByRole('button', { name: 'Take photo' });
  await pressBack();
  await tap('Take a photo for Proof');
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
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, options] = shareAsync.mock.lastCall;
  expect(options).toEqual({ mimeType: 'application/pdf', dialogTitle: '發票 "A" 100%.pdf' });
  expect(new File(uri).textSync()).toBe(PDF);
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
  useCameraPermissions.mockReturnValue([{ granted: false }]);
  await tap('Take a photo for Proof');
  await screen.findByText('Camera access is off');
  await tap('Open settings');
  expect(openSettings).toHaveBeenCalled();
});

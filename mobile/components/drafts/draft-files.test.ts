import AsyncStorage from '@react-native-async-storage/async-storage';

import { deviceFiles } from '@/lib/files/device-files';
import { useSession } from '@/stores/session';

import device from '../../../e2e/sample-device-0.1.0.json';
import { filesOf } from './draft';
import { describeMissingFiles, sweepDraftFiles } from './draft-files';
import { listDrafts, loadDrafts } from './draft-store';

jest.mock('@/lib/files/device-files', () => ({ deviceFiles: { keptIds: jest.fn(), release: jest.fn() } }));

const [, companyId, userId] = Object.keys(device.localStorage)[0].split('/');
const fileIds = Object.keys(device.indexedDbBlobs).map((key) => key.split('/').at(-1));

beforeEach(async () => {
  useSession.setState({ me: { company: { id: companyId }, user: { id: userId } } });
  await AsyncStorage.multiSet(Object.entries(device.localStorage));
  deviceFiles.keptIds.mockResolvedValue([...fileIds, 'stray']);
  deviceFiles.release.mockClear();
});

test('the sweep spares the files of drafts that release 0.1.0 stored', async () => {
  await sweepDraftFiles();
  expect(deviceFiles.release.mock.calls).toEqual([[['stray']]]);
});

test.each([
  ['is damaged', '{"id": "cut sh'],
  ['a later release wrote', '{"version": 99, "draft": {}}'],
])('a draft that %s is left alone with its files, and the others open', async (_name, json) => {
  const key = `draft/${companyId}/${userId}/other`;
  await AsyncStorage.setItem(key, json);
  await sweepDraftFiles();
  expect(listDrafts()).toHaveLength(3);
  expect(await AsyncStorage.getItem(key)).toBe(json);
  expect(deviceFiles.release).not.toHaveBeenCalled();
});

test('a missing file is named on its field', async () => {
  await loadDrafts();
  const draft = listDrafts().find((one) => filesOf(one).length > 0);
  expect(describeMissingFiles(draft, filesOf(draft).slice(0, 1))).toEqual({
    quote: '“lamp.jpg” is neither on the server nor on this device. Remove it and attach it again.',
  });
});

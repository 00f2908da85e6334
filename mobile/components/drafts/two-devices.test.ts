// Two devices of one user, each with its own copy of the app's modules, act at random against the real server.
import { Agent } from 'node:http';

import { createCompany, decide, publishTemplate } from '@/testing';

const SEEDS = Array.from({ length: Number(process.env.DRAFT_SEEDS ?? 10) }, (_, index) => index + 1);
const STEPS = 60;
const TEXT_KEYS = ['what', 'why'];
const FIELDS = [
  ...TEXT_KEYS.map((key) => ({ key, label: key, type: 'text' })),
  { key: 'files', label: 'Files', type: 'attachment' },
];

function randomSource(seed: number) {
  let state = seed * 7919;
  const next = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  return { chance: (share) => next() < share, pick: (items) => items[Math.floor(next() * items.length)] };
}

/** Every file holds one word, which also serves as its name and its address. */
const fileWords = new Map<string, string>();

function wordsIn(values, isPresent = (_fileId: string) => true): string[] {
  const typed = TEXT_KEYS.flatMap((key) => values[key]?.match(/\S+/g) ?? []);
  return [...typed, ...(values.files ?? []).filter(isPresent).flatMap((id) => fileWords.get(id) ?? [])].sort();
}

/** Only the device's storage and disk are stand-ins. They outlast a restart. */
class Device {
  storage = new Map<string, string>();
  disk = new Map<string, string>();
  /** Each runs at its point of every call, and may break the call by throwing. */
  network = { beforeRequest() {}, async beforeReply() {} };
  app: any;

  constructor(user) {
    this.user = user;
    this.restart();
  }

  keepFile(id, word) {
    this.disk.set(id, word);
    fileWords.set(id, word);
  }

  /** The cache's timers would keep the process alive. */
  stop() {
    this.app?.queryClient.clear();
  }

  restart() {
    const { storage, disk, user } = this;
    this.stop();
    jest.resetModules();
    // Loading Expo again would replace Node's fetch.
    jest.doMock('expo-network', () => ({}));
    jest.doMock('@/lib/ids', () => ({ newId: () => crypto.randomUUID() }));
    jest.doMock('@/components/ui/toast', () => ({ showToast() {} }));
    jest.doMock('@react-native-async-storage/async-storage', () => ({
      getAllKeys: async () => [...storage.keys()],
      getItem: async (key) => storage.get(key) ?? null,
      multiGet: async (keys) => keys.map((key) => [key, storage.get(key)]),
      setItem: async (key, text) => void storage.set(key, text),
      removeItem: async (key) => void storage.delete(key),
    }));
    jest.doMock('@/lib/files/device-files', () => ({
      deviceFiles: {
        keep: async (id, word) => this.keepFile(id, word),
        keptIds: async () => [...disk.keys()],
        uriOf: async (id) => disk.get(id),
        read: async (word) => Buffer.from(word),
        uploadPart: async (word) => new Blob([word]),
        release: async (ids) => ids.forEach((id) => disk.delete(id)),
        forgetDownloads() {},
      },
    }));
    const { api } = require('@/lib/api');
    jest.doMock('@/lib/files/attachments', () => ({
      attachmentUri: async (id) => disk.get(id) ?? api('GET /attachments/:id', { params: { id } }),
    }));

    const { defaults, interceptors } = require('axios');
    defaults.httpAgent = new Agent();
    interceptors.request.use((request) => (this.network.beforeRequest(), request));
    interceptors.response.use(async (reply) => (await this.network.beforeReply(), reply));
    const { token, ...me } = user.session;
    require('@/stores/session').useSession.setState({ token, me });
    this.app = {
      ...require('@/lib/cache/query-client'),
      ...require('./draft'),
      ...require('./draft-store'),
      ...require('./draft-sync'),
      ...require('./all-drafts'),
    };
  }
}

let company;
let devices: Device[];
const seen = new Set<string>();

beforeAll(async () => {
  company = await createCompany();
  devices = [new Device(company.employee), new Device(company.employee)];
});

/** What the user and their manager may do, with a log of what the user has entered, given up and submitted. */
function createUser(template, { chance, pick }) {
  const { employee, manager } = company;
  const entered: string[] = [];
  const givenUp = new Set<string>();
  const shownAtSubmit: string[] = [];
  const log: string[] = [];
  // The dialog that confirms a deletion covers the form.
  let isDeleting = false;

  function newWord() {
    entered.push(`word${entered.length}`);
    return entered.at(-1);
  }

  async function records() {
    const { items } = await employee.api.call('GET /records', { query: { templateId: template.id, limit: 100 } });
    const all = await Promise.all(items.map(({ id }) => employee.api.call('GET /records/:id', { params: { id } })));
    return all.sort((a, b) => wordsIn(a.values).join().localeCompare(wordsIn(b.values).join()));
  }

  function enter({ app }, id, change) {
    const form = app.formOf(id).getState();
    if (!form.locked && !isDeleting) change(form, newWord());
  }

  const onDraft = {
    type: (device, { id }) =>
      enter(device, id, (form, word) => form.change({ key: pick(TEXT_KEYS) }, (text = '') => `${text} ${word}`)),
    typeAndUndo({ app }, { id }) {
      const { change } = app.formOf(id).getState();
      change({ key: 'what' }, (text = '') => `${text}x`);
      change({ key: 'what' }, (text = '') => text.slice(0, -1));
    },
    attach: (device, { id }) =>
      enter(device, id, (form, word) => {
        const fileId = crypto.randomUUID();
        device.keepFile(fileId, word);
        const files = { [fileId]: { fileName: word, mime: 'text/plain', sizeBytes: word.length } };
        form.change({ key: 'files' }, (ids = []) => [...ids, fileId], { files });
      }),
    save: ({ app }, { id }) => app.saveDraft(id),
    submit({ app }, { id }) {
      shownAtSubmit.push(wordsIn(app.formOf(id).getState().content.values).join());
      return app.submitDraft(id);
    },
    refresh: ({ app }, { id }) => app.refreshDraft(id),
    choose({ app }, { id, content, otherVersion }) {
      const version = pick(['own', 'other', 'both']);
      if (version === 'both') return app.keepBothVersions(id);
      const [own, other] = [wordsIn(content.values), wordsIn(otherVersion.content.values)];
      const [kept, dropped] = version === 'own' ? [own, other] : [other, own];
      for (const word of dropped.filter((one) => !kept.includes(one))) givenUp.add(word);
      app.chooseVersion(id, version);
    },
    async remove({ app }, { id, content }) {
      const stored = (await records()).find((record) => record.id === id && record.status === 'draft');
      for (const word of [...wordsIn(content.values), ...wordsIn(stored?.values ?? {})]) givenUp.add(word);
      isDeleting = true;
      await app.deleteDraft(id).finally(() => (isDeleting = false));
    },
  };

  const onDevice = {
    async open(device) {
      const { app } = device;
      const editable = (await records()).filter(({ actions }) => actions.includes('edit'));
      const record = pick(editable.filter(({ id }) => !app.findDraft(id)));
      if (record) app.putDraft(app.draftOf(record));
      else if (app.listDrafts().length === 0) {
        const draft = app.newDraft(crypto.randomUUID(), template);
        app.putDraft(draft);
        onDraft.type(device, draft);
        await app.saveDraft(draft.id);
      }
    },
    async returnForm() {
      const record = pick((await records()).filter(({ status }) => status === 'in_review'));
      if (record) await decide(manager, record, 'returned', 'Once more.');
    },
    async restart(device) {
      await new Promise((resolve) => setTimeout(resolve));
      await Promise.all(device.app.listDrafts().map(({ id }) => device.app.isWritten(id)));
      device.restart();
      await device.app.loadDrafts();
    },
  };

  const weights = {
    type: 24,
    save: 20,
    open: 16,
    submit: 12,
    attach: 6,
    typeAndUndo: 6,
    refresh: 6,
    returnForm: 6,
    remove: 2,
    restart: 1,
  };
  const names = Object.entries(weights).flatMap(([name, weight]) => Array(weight).fill(name));

  async function act(device, wanted?: string) {
    const draft = pick(device.app.listDrafts());
    const name = wanted ?? (draft?.otherVersion && chance(0.5) ? 'choose' : pick(names));
    log.push(
      [
        devices.indexOf(device),
        name,
        draft?.id.slice(0, 4),
        draft?.revision,
        wordsIn(draft?.content.values ?? {}),
      ].join(' '),
    );
    try {
      if (name in onDevice) await onDevice[name](device);
      else if (draft) seen.add(`${name} ${(await onDraft[name](device, draft))?.outcome ?? 'done'}`);
      else if (!wanted) await onDevice.open(device);
    } catch (error) {
      if (error.name !== 'ApiError') throw error;
      seen.add(`${name} ${error.code}`);
      log.push(`${name} failed: ${error.code}`);
    }
  }

  return { act, records, entered, givenUp, shownAtSubmit, log };
}

test.each(SEEDS)('no entered value is lost and no form is filed twice, with seed %i', async (seed) => {
  const random = randomSource(seed);
  const route = [{ approverType: 'manager', rule: 'any' }];
  const template = await publishTemplate(company.admin, { name: `Claim ${seed}`, fields: FIELDS, route });
  const user = createUser(template, random);

  let isFaulty = true;
  let isInterrupting = false;
  const crashes = [];
  function mayBreak(share) {
    if (isFaulty && random.chance(share)) throw new Error('The connection broke.');
  }
  for (const [device, other] of [devices, devices.toReversed()]) {
    device.network = {
      beforeRequest: () => mayBreak(0.07),
      // While a reply is on its way, the user types on, or does anything on the other device.
      async beforeReply() {
        if (isFaulty && !isInterrupting && random.chance(0.3)) {
          isInterrupting = true;
          await (random.chance(0.4) ? user.act(device, 'type') : user.act(other)).catch((error) => crashes.push(error));
          isInterrupting = false;
        }
        mayBreak(0.15);
      },
    };
  }
  for (let step = 0; step < STEPS; step++) await user.act(random.pick(devices));

  isFaulty = false;
  const unsaved = [];
  for (const { app } of devices) {
    unsaved.push(...(await app.saveAllDrafts()));
    await app.eraseAllDrafts([]);
  }
  expect({ crashes, unsaved }).toEqual({ crashes: [], unsaved: [] });
  expect(devices.flatMap(({ disk }) => [...disk.values()])).toEqual([]);

  const records = (await user.records()).map(({ status, values, earlierRounds, attachments }) => {
    const rounds = [...earlierRounds.map((round) => round.values), ...(status === 'in_review' ? [values] : [])];
    const words = (some) => wordsIn(some, (fileId) => attachments.some(({ id }) => id === fileId)).join();
    return { filed: rounds.map(words), held: [...new Set([...rounds, values].map(words))] };
  });
  const held = records.flatMap((record) => record.held);
  const stored = new Set(held.flatMap((words) => words.split(',')));
  const faults = {
    lost: user.entered.filter((word) => !stored.has(word) && !user.givenUp.has(word)),
    inTwoForms: held.filter((words, index) => held.indexOf(words) !== index),
    filedUnseen: records.flatMap(({ filed }) => filed).filter((words) => !user.shownAtSubmit.includes(words)),
  };
  if (Object.values(faults).flat().length > 0) console.info(user.log.join('\n'));
  expect(faults).toEqual({ lost: [], inTwoForms: [], filedUnseen: [] });
});

afterAll(() => {
  for (const device of devices) device.stop();
  // Guards against runs that pass because they never meet another device's work or a lost reply.
  expect([...seen]).toEqual(expect.arrayContaining(['submit submitted', 'submit unreachable', 'submit conflict']));
});

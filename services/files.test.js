// Runs on the in-memory file system that expo-file-system ships for tests.
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { files } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const BACKUP = { name: 'backup.json', text: '{"name":"Zoë"}' };
const namesIn = (folder) =>
  folder
    .list()
    .map(({ name }) => name)
    .sort();

function failNextWrite() {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('No space');
  });
}

function pickCopyOf(text) {
  const copy = new File(Paths.cache, 'DocumentPicker', 'picked.json');
  copy.create({ intermediates: true });
  copy.write(text);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: copy.uri }] });
  return files.pickFile();
}

beforeEach(() => {
  [...Paths.cache.list(), ...Paths.document.list()].forEach((entry) => entry.delete());
  Directory.pickDirectoryAsync = jest.fn(async () => Paths.document);
});

describe('a backup', () => {
  test('is written to the folder that was picked', async () => {
    await files.saveBackup(BACKUP);
    expect(await new File(Paths.document, BACKUP.name).text()).toBe(BACKUP.text);
  });

  test('never replaces an earlier one', async () => {
    await files.saveBackup(BACKUP);
    await files.saveBackup(BACKUP);
    expect(namesIn(Paths.document)).toEqual(['backup-2.json', 'backup.json']);
  });

  test('that cannot be written leaves no file', async () => {
    failNextWrite();
    await expect(files.saveBackup(BACKUP)).rejects.toThrow('No space');
    expect(namesIn(Paths.document)).toEqual([]);
  });

  test.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
    'takes %s for a cancel',
    async (code) => {
      Directory.pickDirectoryAsync.mockRejectedValue({ code });
      expect(await files.saveBackup(BACKUP)).toBeNull();
    },
  );
});

test('a picked file gives its size in bytes and its text', async () => {
  const { size, readText } = await pickCopyOf(BACKUP.text);
  expect([size, await readText()]).toEqual([15, BACKUP.text]);
});

test('backing out of the file picker gives nothing', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await files.pickFile()).toBeNull();
});

describe('the safety copy', () => {
  test('has no date before the first is written', async () => {
    expect(await files.safetyCopySavedAt()).toBeNull();
  });

  test('is replaced by the next', async () => {
    await files.writeSafetyCopy('old');
    await files.writeSafetyCopy('new');
    expect(await files.readSafetyCopy()).toBe('new');
  });

  test('survives a write that fails', async () => {
    await files.writeSafetyCopy('old');
    failNextWrite();
    await files.writeSafetyCopy('new').catch(() => {});
    expect(await files.readSafetyCopy()).toBe('old');
  });

  test('is cleared along with any picked file', async () => {
    await files.writeSafetyCopy('old');
    await pickCopyOf(BACKUP.text);
    await files.clearCache();
    expect(namesIn(Paths.cache)).toEqual([]);
  });
});

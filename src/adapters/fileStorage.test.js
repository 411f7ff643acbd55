import { getDocumentAsync } from 'expo-document-picker';
import { Directory } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { fileStorage } from './fileStorage';

const mockContents = new Map();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn((uri) => mockContents.get(uri)) }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: class {
    static pickDirectoryAsync = jest.fn();
    exists = true;
    constructor(...segments) {
      this.uri = segments.join('/');
    }
    create() {}
    delete() {
      for (const uri of mockContents.keys()) if (uri.startsWith(this.uri)) mockContents.delete(uri);
    }
  },
  File: class {
    constructor(...segments) {
      this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
      this.size = mockContents.get(this.uri)?.length;
    }
    create({ overwrite } = {}) {
      if (mockContents.has(this.uri) && !overwrite) throw new Error(`${this.uri} exists`);
    }
    async write(text) {
      mockContents.set(this.uri, await text);
    }
    async move(destination, options) {
      destination.create(options);
      await destination.write(mockContents.get(this.uri));
    }
  },
}));

const backupFile = { fileName: 'backup.json', text: '{}' };

beforeEach(() => mockContents.clear());

it('shares the new text when a file of that name exists', async () => {
  mockContents.set('file:///cache/shared/shifts.csv', 'old');

  await fileStorage.shareText({ fileName: 'shifts.csv', text: 'new' });

  expect(shareAsync).toHaveLastReturnedWith('new');
});

describe('sharePdf', () => {
  beforeEach(async () => {
    mockContents.set('file:///print/uuid.pdf', 'pdf');
    printToFileAsync.mockResolvedValue({ uri: 'file:///print/uuid.pdf' });
    await fileStorage.sharePdf({ fileName: 'shifts.pdf', html: '<p></p>' });
  });

  it('prints on A4', () => {
    expect(printToFileAsync.mock.lastCall[0]).toMatchObject({ width: 595, height: 842 });
  });

  it('shares under the file name, with both type identifiers', () => {
    expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/shared/shifts.pdf', {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    });
  });

  it('shares only after the move has finished', () => {
    expect(shareAsync).toHaveLastReturnedWith('pdf');
  });
});

describe('saveToDirectory', () => {
  it('writes through the picked directory', async () => {
    const write = jest.fn();
    const createFile = jest.fn(() => ({ write }));
    Directory.pickDirectoryAsync.mockResolvedValue({ createFile });

    await fileStorage.saveToDirectory(backupFile);

    expect(createFile).toHaveBeenCalledWith('backup.json', 'application/json');
    expect(write).toHaveBeenCalledWith('{}');
  });

  it('resolves to false on cancellation', async () => {
    Directory.pickDirectoryAsync.mockRejectedValue({
      code: Platform.OS === 'android' ? 'ERR_PICKER_CANCELLED' : 'ERR_FILE_PICKING_CANCELLED',
    });

    expect(await fileStorage.saveToDirectory(backupFile)).toBe(false);
  });

  it('deletes the file and rejects when the write fails', async () => {
    const file = { write: () => Promise.reject(new Error('ENOSPC')), delete: jest.fn() };
    Directory.pickDirectoryAsync.mockResolvedValue({ createFile: () => file });

    await expect(fileStorage.saveToDirectory(backupFile)).rejects.toThrow('ENOSPC');
    expect(file.delete).toHaveBeenCalledTimes(1);
  });
});

describe('pickFile', () => {
  it('resolves to null on cancellation', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await fileStorage.pickFile()).toBeNull();
  });

  it('measures the copy when the picker reports no size', async () => {
    mockContents.set('file:///cache/copy', '12345');
    getDocumentAsync.mockResolvedValue({
      canceled: false,
      assets: [{ uri: 'file:///cache/copy', size: null }],
    });

    expect((await fileStorage.pickFile()).byteCount).toBe(5);
  });
});

import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

const FILE_TYPES = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
};
const PICKER_CANCELLATION_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];
// In points. Only iOS reads `margins`; Android reads the `@page` rule of the HTML.
const A4_PAGE = { width: 595, height: 842, margins: { top: 40, right: 34, bottom: 40, left: 34 } };

function getFileType(fileName) {
  return FILE_TYPES[fileName.split('.').at(-1)];
}

// A shared file stays until the next share, because the receiving app can read it after the sheet
// closes.
function prepareSharedFile(fileName) {
  const directory = new Directory(Paths.cache, 'shared');
  if (directory.exists) directory.delete();
  directory.create();
  return new File(directory, fileName);
}

async function shareText({ fileName, text }) {
  const file = prepareSharedFile(fileName);
  file.create();
  await file.write(text);
  await shareAsync(file.uri, getFileType(fileName));
}

async function sharePdf({ fileName, html }) {
  const { uri } = await printToFileAsync({ html, ...A4_PAGE });
  const file = prepareSharedFile(fileName);
  await new File(uri).move(file);
  await shareAsync(file.uri, getFileType(fileName));
}

// A truncated file would look like the newest backup.
async function writeOrDelete(file, text) {
  try {
    await file.write(text);
  } catch (error) {
    file.delete();
    throw error;
  }
}

/** Resolves to false when the user cancels the directory picker. */
async function saveToDirectory({ fileName, text }) {
  try {
    const directory = await Directory.pickDirectoryAsync();
    await writeOrDelete(directory.createFile(fileName, getFileType(fileName).mimeType), text);
    return true;
  } catch (error) {
    if (PICKER_CANCELLATION_CODES.includes(error.code)) return false;
    throw error;
  }
}

/** Resolves to `{ byteCount, readText, deleteCopy }`, or null when the user cancels. */
async function pickFile() {
  // Android's filter for the JSON MIME type hides some JSON files.
  const { canceled, assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  if (canceled) return null;
  // The picker's own `size` can be null.
  const file = new File(assets[0].uri);
  return { byteCount: file.size, readText: () => file.text(), deleteCopy: () => file.delete() };
}

export const fileStorage = { shareText, sharePdf, saveToDirectory, pickFile };

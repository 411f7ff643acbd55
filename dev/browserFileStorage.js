// The `FileStorage` adapter on a browser's downloads, print dialog and file input.
async function downloadFile({ fileName, text }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text]));
  link.download = fileName;
  link.click();
  return true;
}

function printHtml({ html }) {
  return new Promise((resolve) => {
    const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, hidden: true });
    frame.addEventListener('load', () => resolve(frame.contentWindow.print()));
    document.body.append(frame);
  });
}

function pickFile() {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const [file] = input.files;
      resolve({ byteCount: file.size, readText: () => file.text(), deleteCopy() {} });
    });
    input.click();
  });
}

export const browserFileStorage = {
  shareText: downloadFile,
  sharePdf: printHtml,
  saveToDirectory: downloadFile,
  pickFile,
};

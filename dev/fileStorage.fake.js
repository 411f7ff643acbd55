/** An in-memory `FileStorage`. `files` collects its output, and the picker returns `pickedText`. */
export function createFakeFileStorage() {
  const files = [];

  async function storeFile(file) {
    files.push(file);
    return true;
  }

  return {
    files,
    // Null cancels the picker.
    pickedText: null,
    shareText: storeFile,
    sharePdf: storeFile,
    saveToDirectory: storeFile,
    async pickFile() {
      const text = this.pickedText;
      if (text === null) return null;
      return { byteCount: text.length, readText: async () => text, deleteCopy() {} };
    },
  };
}

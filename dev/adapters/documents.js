import axios from 'axios';
import { systemStore } from '../phone/deviceState';

function chooseFile() {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => resolve(input.files[0]);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

/** The adapters through which files enter and leave the simulated phone. */
export function createDocumentAdapters({ files }) {
  async function writeTemporaryFile(name, buffer) {
    const path = `${files.temporaryDirectory}/${crypto.randomUUID()}-${name}`;
    await files.writeBytes(path, new Uint8Array(buffer));
    return path;
  }

  async function createPdfFile(input) {
    const response = await axios.post('/preview/pdf', input, {
      responseType: 'arraybuffer',
    });
    return writeTemporaryFile('document.pdf', response.data);
  }

  async function shareFile({ path, mimeType }) {
    const blob = await files.readBlob(path, mimeType);
    const name = path.split('/').at(-1);
    const isShared = await new Promise(onClose =>
      systemStore.setState({ sharedFile: { name, blob, onClose } }),
    );
    systemStore.setState({ sharedFile: null });
    return isShared;
  }

  async function pickFile() {
    const file = await chooseFile();
    if (!file) {
      return null;
    }
    const path = await writeTemporaryFile(file.name, await file.arrayBuffer());
    return { path, name: file.name, size: file.size };
  }

  return {
    pdf: { createFile: createPdfFile },
    shareSheet: { shareFile },
    filePicker: { pickFile },
  };
}

function openFileChooser() {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

function downloadText(fileName, text, mimeType) {
  const link = document.createElement('a');
  link.download = fileName;
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Connects the fake `files` and `share` to the file chooser and downloads. */
export function createBrowserFiles({ files, share }) {
  async function pickTextFile(options) {
    const file = await openFileChooser();
    files.setNextPick(
      file && {
        name: file.name,
        bytes: new Uint8Array(await file.arrayBuffer()),
      },
    );
    return files.pickTextFile(options);
  }

  async function shareFile({ path, mimeType }) {
    await share.shareFile({ path, mimeType });
    const fileName = path.split('/').pop();
    const text = files.exportedFiles.get(path);
    if (mimeType === 'application/pdf') {
      // A page cannot create a PDF, so the download is the HTML to print.
      downloadText(fileName.replace(/\.pdf$/, '.html'), text, 'text/html');
    } else {
      downloadText(fileName, text, mimeType);
    }
  }

  return { files: { ...files, pickTextFile }, share: { ...share, shareFile } };
}

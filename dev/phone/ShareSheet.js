/** Offers the shared file as a download. */
export function ShareSheet({ name, blob, onClose }) {
  function saveFile() {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(blob);
    link.download = name;
    link.click();
    onClose(true);
  }

  return (
    <div className="share-backdrop">
      <div className="share-sheet" role="dialog" aria-label="Share sheet">
        <strong>{name}</strong>
        <small>{Math.ceil(blob.size / 1000)} KB</small>
        <button onClick={saveFile}>Save to Files</button>
        <button onClick={() => onClose(false)}>Close</button>
      </div>
    </div>
  );
}

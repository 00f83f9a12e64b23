export function createPlayer({ files }) {
  let audio = null;

  async function stopPlayback() {
    if (audio) {
      audio.ontimeupdate = null;
      audio.onended = null;
      audio.pause();
      URL.revokeObjectURL(audio.src);
      audio = null;
    }
  }

  return {
    async start(path, { onProgress, onEnd }) {
      const blob = await files.readBlob(path, 'audio/wav');
      await stopPlayback();
      audio = new Audio(URL.createObjectURL(blob));
      audio.ontimeupdate = event => onProgress(event.target.currentTime * 1000);
      audio.onended = () => stopPlayback().then(onEnd);
      await audio.play();
    },
    pause: async () => audio?.pause(),
    resume: async () => audio?.play(),
    stop: stopPlayback,
  };
}

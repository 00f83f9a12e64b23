import jsQR from 'jsqr';

const CAPTURE_SIZE = 600;
const CAPTURE_MARGIN = 40;

const scanners = new Set();

function decodeCanvas(canvas) {
  const { width, height } = canvas;
  const pixels = canvas.getContext('2d').getImageData(0, 0, width, height);
  return jsQR(pixels.data, width, height)?.data ?? null;
}

async function rasterizeSvg(svg) {
  const image = new Image();
  const markup = new XMLSerializer().serializeToString(svg);
  image.src = `data:image/svg+xml,${encodeURIComponent(markup)}`;
  await image.decode();

  const canvas = new OffscreenCanvas(CAPTURE_SIZE, CAPTURE_SIZE);
  const context = canvas.getContext('2d');
  const imageSize = CAPTURE_SIZE - 2 * CAPTURE_MARGIN;
  context.fillStyle = 'white';
  context.fillRect(0, 0, CAPTURE_SIZE, CAPTURE_SIZE);
  context.drawImage(
    image,
    CAPTURE_MARGIN,
    CAPTURE_MARGIN,
    imageSize,
    imageSize,
  );
  return canvas;
}

/** Resolves to a PNG of the QR code that this phone's screen shows. */
export async function captureDisplayedCode() {
  for (const svg of document.querySelectorAll('#root svg')) {
    if (svg.clientWidth >= 100) {
      const canvas = await rasterizeSvg(svg);
      if (decodeCanvas(canvas) !== null) {
        return canvas.convertToBlob();
      }
    }
  }
  throw new Error('This phone shows no QR code.');
}

export const camera = {
  subscribe(scanner) {
    scanners.add(scanner);
    return () => {
      scanners.delete(scanner);
    };
  },

  isOpen: () => scanners.size > 0,

  /** Reports the text of the QR code in the pixels of `blob` to the scanner. */
  async scanImage(blob) {
    if (!camera.isOpen()) {
      throw new Error('Open the scanner on this phone first.');
    }
    const bitmap = await createImageBitmap(blob);
    const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
    canvas.getContext('2d').drawImage(bitmap, 0, 0);
    const text = decodeCanvas(canvas);
    if (text === null) {
      throw new Error('The image holds no readable QR code.');
    }
    [...scanners].forEach(scanner => scanner.onScan(text));
  },

  reportError: () => [...scanners].forEach(scanner => scanner.onError()),
};

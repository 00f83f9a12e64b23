// Xcode runs this before it bundles a Release build.
import { getReleaseServerUrl } from '../src/native/serverUrl.mjs';

try {
  getReleaseServerUrl(process.env.EXPO_PUBLIC_SERVER_URL);
} catch (error) {
  // Xcode shows lines that start with "error:" in its issue navigator.
  console.error(`error: ${error.message}. See docs/iphone.md.`);
  process.exit(1);
}

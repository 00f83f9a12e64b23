// The version check comes before any import that an old Node cannot load.
const [major, minor] = process.versions.node.split('.').map(Number);

if (major < 22 || (major === 22 && minor < 18)) {
  console.error(`Node 22.18 or later is missing: this is ${process.version}.`);
  process.exit(1);
}

import('./runStack.mjs').then(({ runStack }) => runStack());

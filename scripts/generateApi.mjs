// Writes server/openapi.json from the server's handlers, then the app's zod
// schemas and JSDoc types from that file.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { generate } from 'orval';
import * as prettier from 'prettier';

const OPENAPI_PATH = 'server/openapi.json';
const OUTPUT_PATH = 'src/api/generated/schemas.js';
const HEADER = `Generated from ${OPENAPI_PATH} by \`npm run api:generate\`. Do not edit.`;

function printOpenApi() {
  const cargoArguments =
    'run --quiet --locked --bin hushleaf-server -- print-openapi';
  return execFileSync('cargo', cargoArguments.split(' '), {
    cwd: 'server',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

async function generateTypeScript() {
  const directory = await fs.mkdtemp(path.join(os.tmpdir(), 'hushleaf-api-'));
  const target = path.join(directory, 'schemas.ts');
  try {
    await generate({
      input: { target: path.resolve(OPENAPI_PATH) },
      output: {
        target,
        client: 'zod',
        packageJson: path.resolve('package.json'),
        override: {
          header: () => [HEADER],
          zod: {
            generateReusableSchemas: true,
            dateTimeOptions: { offset: true },
          },
        },
      },
    });
    return await fs.readFile(target, 'utf8');
  } finally {
    await fs.rm(directory, { recursive: true });
  }
}

/** orval's output is JavaScript apart from its `export type` lines. */
function convertToJavaScript(source) {
  return source.replace(
    /^export type (\w+) = (.+?);?$/gm,
    '/** @typedef {$2} $1 */',
  );
}

await fs.writeFile(OPENAPI_PATH, printOpenApi());
const source = convertToJavaScript(await generateTypeScript());
const options = await prettier.resolveConfig(OUTPUT_PATH);
await fs.mkdir(path.dirname(OUTPUT_PATH), { recursive: true });
await fs.writeFile(
  OUTPUT_PATH,
  await prettier.format(source, { ...options, filepath: OUTPUT_PATH }),
);

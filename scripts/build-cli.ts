import { rmSync } from 'node:fs';
import { buildSync } from 'esbuild';
import { dependencies } from '../package.json';

const OUTPUT = process.argv[2] ?? 'dist/cli';

const BUNDLED = [
  // Loading these file by file would take longer than a scan does.
  ...['commander', 'zod', 'fastify-type-provider-zod'],
  // These are ES modules only, which Node 21 and early 22 cannot `require`.
  ...['@exodus/bytes', 'p-limit', 'p-retry', 'p-timeout'],
];

rmSync(OUTPUT, { recursive: true, force: true });
buildSync({
  entryPoints: ['server/cli/main.ts'],
  outfile: `${OUTPUT}/main.cjs`,
  bundle: true,
  platform: 'node',
  target: 'node20',
  logLevel: 'warning',
  external: Object.keys(dependencies).filter((name) => !BUNDLED.includes(name)),
  define: { 'import.meta.url': 'bundleUrl' },
  banner: {
    js: "#!/usr/bin/env node\n'use strict'; const bundleUrl = require('node:url').pathToFileURL(__filename);",
  },
});

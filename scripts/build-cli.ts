import { execFileSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import { buildSync, type BuildOptions } from 'esbuild';
import { dependencies } from '../package.json';

const OUTPUT = process.argv[2] ?? 'dist/cli';

// Loading these file by file would take longer than a scan does.
const BUNDLED = ['commander', 'zod', 'fastify-type-provider-zod'];

const forNode: BuildOptions = {
  bundle: true,
  platform: 'node',
  target: 'node20',
  logLevel: 'warning',
};

rmSync(OUTPUT, { recursive: true, force: true });
buildSync({
  ...forNode,
  entryPoints: ['server/cli/main.ts'],
  outfile: `${OUTPUT}/bundle.cjs`,
  external: Object.keys(dependencies).filter((name) => !BUNDLED.includes(name)),
  // The launcher runs it as a script, which has `require` but neither `import()` nor `import.meta`.
  supported: { 'dynamic-import': false },
  define: { 'import.meta.url': 'bundleUrl' },
  banner: { js: "'use strict'; const bundleUrl = require('node:url').pathToFileURL(__filename);" },
});
buildSync({
  ...forNode,
  entryPoints: ['server/cli/launch.ts'],
  outfile: `${OUTPUT}/main.cjs`,
  banner: { js: '#!/usr/bin/env node' },
});

// The first run leaves the compile cache, so let it be the command that is waited for most.
execFileSync(process.execPath, ['main.cjs', 'scan', 'XYZ', '--shares', '250'], {
  cwd: OUTPUT,
  env: {} as NodeJS.ProcessEnv,
});

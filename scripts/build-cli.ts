import { rmSync } from 'node:fs';
import { buildSync } from 'esbuild';
import { dependencies } from '../package.json';

const OUTPUT = process.argv[2] ?? 'dist/cli';

// Loading these file by file would take longer than a scan does.
const BUNDLED = ['commander', 'zod', 'fastify-type-provider-zod'];

rmSync(OUTPUT, { recursive: true, force: true });
buildSync({
  entryPoints: ['server/cli/main.ts'],
  outdir: OUTPUT,
  outExtension: { '.js': '.mjs' },
  bundle: true,
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: Object.keys(dependencies).filter((name) => !BUNDLED.includes(name)),
  banner: {
    js: "#!/usr/bin/env node\nconst require = process.getBuiltinModule('module').createRequire(import.meta.url);",
  },
  logLevel: 'warning',
});

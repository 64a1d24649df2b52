// The installed command's entry. Compiling the bundle takes a fifth of a scan's run, and Node 20
// keeps no compile cache, so V8's is kept beside the bundle, as Python keeps its .pyc files.
import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { Script } from 'node:vm';

const bundle = path.join(__dirname, 'bundle.cjs');
const cache = path.join(__dirname, `${process.platform}-${process.arch}-${process.version}.cache`);
const isCached = existsSync(cache);

const script = new Script(`(function (require, __filename) {${readFileSync(bundle, 'utf8')}\n})`, {
  filename: bundle,
  cachedData: isCached ? readFileSync(cache) : undefined,
});

function keepCache(): void {
  try {
    writeFileSync(`${cache}.${process.pid}`, script.createCachedData());
    renameSync(`${cache}.${process.pid}`, cache);
  } catch {
    // An install that cannot be written to only starts more slowly.
  }
}

if (!isCached || script.cachedDataRejected) process.once('exit', keepCache);
script.runInThisContext()(require, bundle);

// Installs the dependencies if they are missing or older than the lock file.
// Plain JavaScript, because it runs before there is anything to run TypeScript with.
import { spawn } from 'node:child_process';
import { statSync } from 'node:fs';

/** @param {string} file @returns {number} */
const changedAt = (file) => statSync(file, { throwIfNoEntry: false })?.mtimeMs ?? -1;

const installedAt = changedAt('node_modules/.package-lock.json');

if (installedAt < changedAt('package-lock.json')) {
  // `npm ci` would throw away a whole install for the sake of one changed package.
  const install = installedAt < 0 ? 'ci' : 'install --no-save';
  console.log('Installing dependencies. This takes a minute or two, once.');
  const progress = setInterval(
    () => console.log(`Still installing (${Math.round(process.uptime())} s)`),
    15_000,
  );
  spawn(`npm ${install} --include=dev --global=false`, { shell: true, stdio: 'inherit' }).on(
    'exit',
    (code) => {
      clearInterval(progress);
      process.exitCode = code ?? 1;
    },
  );
}

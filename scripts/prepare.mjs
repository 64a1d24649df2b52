// npm runs `prepare` both after `npm ci` in a checkout, which needs no build, and when it installs
// from a git URL, which has no other chance to build. Only the second starts outside the package.
import { execSync } from 'node:child_process';

const startedIn = process.env.INIT_CWD ?? process.cwd();
if (!startedIn.startsWith(process.cwd())) execSync('npm run build', { stdio: 'inherit' });

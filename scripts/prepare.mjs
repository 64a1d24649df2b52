// npm runs `prepare` after `npm ci` in a checkout, which needs no build. It also runs it to install
// from a git URL or a folder, which have no other chance to build.
import { execSync } from 'node:child_process';

const startedIn = process.env.INIT_CWD ?? process.cwd();
if (process.env.npm_config_global === 'true' || !startedIn.startsWith(process.cwd())) {
  execSync('npm run build', { stdio: 'inherit' });
}

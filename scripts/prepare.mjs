// npm runs `prepare` after `npm ci` in a checkout, which needs no build. It also runs it to install
// from a git URL or a folder, which have no other chance to build.
import { execSync } from 'node:child_process';

const { INIT_CWD = process.cwd(), npm_config_global } = process.env;
if (npm_config_global === 'true' || !INIT_CWD.startsWith(process.cwd())) {
  execSync('npm run build', { stdio: 'inherit' });
}

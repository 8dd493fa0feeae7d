// npm runs this for `npm pack`, for an install from a git URL, and for every install in a checkout.
// Only the first two need a build.
import { execSync } from 'node:child_process';
import { sep } from 'node:path';

const { npm_command: command, npm_config_global: isGlobal, INIT_CWD: startedIn = '' } = process.env;
const isInstallInCheckout = command !== 'pack' && !isGlobal && (startedIn + sep).startsWith(process.cwd() + sep);

if (!isInstallInCheckout) {
  // The outer command's --global, --prefix or --omit must not apply to the tools for this build.
  const env = Object.fromEntries(
    Object.entries(process.env).filter(
      ([name]) => !/^npm_config_(global|location|(\w+_)?prefix|omit|dry_run)$/i.test(name),
    ),
  );
  // Standard output is where `npm pack` names its tarball.
  execSync('node scripts/install.mjs && npm run build', { env, stdio: ['ignore', process.stderr, process.stderr] });
}

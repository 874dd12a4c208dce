/** Fails when the committed Android and iOS projects differ from what the sync has just written. */
import { execFileSync } from 'node:child_process';

const drift = execFileSync('git', ['status', '--porcelain', '--', 'android', 'ios'], { encoding: 'utf8' });
if (drift) {
  console.error(`The phone projects differ from the last commit. Review and commit these files:\n${drift}`);
  process.exitCode = 1;
}

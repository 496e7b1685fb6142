import { androidChecks } from './checks/android';
import { iosChecks } from './checks/ios';
import { linkingChecks } from './checks/linking';

const checks = { ...linkingChecks, ...iosChecks, ...androidChecks };

for (const [claim, check] of Object.entries(checks)) {
  try {
    check();
    console.log(`✓ ${claim}`);
  } catch (error) {
    console.error(`✗ ${claim}\n${error}`);
    process.exitCode = 1;
  }
}

// Runs the date and reminder tests again in the zones where date code tends to break.
import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';

const ZONES = {
  'Pacific/Pago_Pago': 'far west',
  'Pacific/Kiritimati': 'far east',
  'America/Santiago': 'clocks change at midnight',
};
const jest = createRequire(import.meta.url).resolve('jest/bin/jest');

for (const [zone, reason] of Object.entries(ZONES)) {
  console.log(`\n${zone}: ${reason}`);
  const { status } = spawnSync(
    process.execPath,
    [jest, 'domain/|i18n/|core/(clock|reminders)', '--selectProjects', 'rules'],
    {
      env: { ...process.env, TEST_ZONE: zone },
      stdio: 'inherit',
    },
  );
  if (status !== 0) process.exit(1);
}

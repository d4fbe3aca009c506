/** Runs every test layer, in concurrent groups that each have their own emulators. */
import { portOffset } from '../dev/emulators/environment';
import { runCommand } from '../dev/processes/lifecycle';
import { runProcess } from '../dev/processes/runProcess';

/** Keeps the groups' ports apart from each other and from those of `npm run dev`. */
const PORT_OFFSET_STEP = 10;

/** Jest project names. `production` checks the queries of its own group, so each ends with it. */
const PROJECT_GROUPS = [
  ['acceptance'],
  ['domain', 'rules', 'functions'],
  ['native-projects', 'native-android', 'native-ios', 'preview'],
];

runCommand(async () => {
  const exitCodes = await Promise.all(
    PROJECT_GROUPS.map((projects, index) =>
      runProcess(
        'node',
        [
          '--import',
          'tsx',
          'test/run.ts',
          '--selectProjects',
          ...projects,
          'production',
        ],
        {
          MOHONA_PORT_OFFSET: String(
            portOffset + (index + 1) * PORT_OFFSET_STEP,
          ),
        },
      ),
    ),
  );
  return Math.max(...exitCodes);
});

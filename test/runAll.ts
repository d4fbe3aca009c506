/** `npm test`: the static checks, then every test layer in concurrent groups with their own emulators. */
import { portOffset } from '../dev/emulators/environment';
import { runCommand } from '../dev/processes/lifecycle';
import { runProcess } from '../dev/processes/runProcess';

const STATIC_CHECK_SCRIPTS = ['lint', 'format:check', 'typecheck'];

/** Keeps the groups' ports apart from each other and from those of `npm run dev`. */
const PORT_OFFSET_STEP = 10;

/** Jest project names. `production` checks the queries of its own group, so each ends with it. */
const PROJECT_GROUPS = [
  ['acceptance'],
  ['functions'],
  [
    'domain',
    'rules',
    'native-projects',
    'native-android',
    'native-ios',
    'preview',
  ],
];

// The compilers and React allocate quickly, so the default of 16 MB is collected too often.
process.env.NODE_OPTIONS ??= '--max-semi-space-size=64';

function runStaticCheck(script: string): Promise<number> {
  return runProcess('npm', ['run', script]);
}

function runProjectGroup(
  projects: string[],
  groupIndex: number,
): Promise<number> {
  return runProcess(
    'node',
    [
      '--import',
      'tsx',
      'test/run.ts',
      '--config=jest.combined.config.js',
      '--selectProjects',
      ...projects,
      'production',
    ],
    {
      MOHONA_PORT_OFFSET: String(
        portOffset + (groupIndex + 1) * PORT_OFFSET_STEP,
      ),
    },
  );
}

runCommand(async () => {
  const checkExitCodes = await Promise.all(
    STATIC_CHECK_SCRIPTS.map(runStaticCheck),
  );
  if (checkExitCodes.some(exitCode => exitCode !== 0)) {
    return 1;
  }
  return Math.max(...(await Promise.all(PROJECT_GROUPS.map(runProjectGroup))));
});

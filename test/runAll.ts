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
  ['domain', 'rules', 'functions'],
  ['native-projects', 'native-android', 'native-ios', 'preview'],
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

async function getHighestExitCode(runs: Promise<number>[]): Promise<number> {
  return Math.max(...(await Promise.all(runs)));
}

runCommand(async () => {
  const exitCode = await getHighestExitCode(
    STATIC_CHECK_SCRIPTS.map(runStaticCheck),
  );
  return exitCode === 0
    ? getHighestExitCode(PROJECT_GROUPS.map(runProjectGroup))
    : exitCode;
});

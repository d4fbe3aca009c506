/** `npm test`: every test layer, in concurrent groups with their own emulators, and the static checks. */
import { portOffset } from '../dev/emulators/environment';
import { runCommand } from '../dev/processes/lifecycle';
import { runProcess } from '../dev/processes/runProcess';

/** Keeps the groups' ports apart from each other and from those of `npm run dev`. */
const PORT_OFFSET_STEP = 10;

interface Group {
  /** Jest project names. */
  projects: string[];
  /** The npm scripts that run after the projects. */
  scripts: string[];
}

/**
 * The static checks use the core that `acceptance`, the slowest layer, leaves idle at the end.
 * They cannot run first: a later group's build of the functions would reload the running emulators.
 */
const GROUPS: Group[] = [
  { projects: ['acceptance'], scripts: [] },
  { projects: ['functions'], scripts: ['lint', 'format:check'] },
  {
    projects: [
      'domain',
      'rules',
      'native-projects',
      'native-android',
      'native-ios',
      'preview',
    ],
    scripts: ['typecheck'],
  },
];

// The compilers and React allocate quickly, so the default of 16 MB is collected too often.
process.env.NODE_OPTIONS ??= '--max-semi-space-size=64';

/** `production` checks the queries of its own emulators, so each group ends with it. */
function runProjects(projects: string[], groupIndex: number): Promise<number> {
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

/** Resolves a description of each step that failed. */
async function runGroup(
  { projects, scripts }: Group,
  groupIndex: number,
): Promise<string[]> {
  const failedSteps: string[] = [];
  if ((await runProjects(projects, groupIndex)) !== 0) {
    failedSteps.push(`the Jest run of ${projects.join(', ')}`);
  }
  for (const script of scripts) {
    if ((await runProcess('npm', ['run', script])) !== 0) {
      failedSteps.push(`npm run ${script}`);
    }
  }
  return failedSteps;
}

runCommand(async () => {
  const failedSteps = (await Promise.all(GROUPS.map(runGroup))).flat();
  failedSteps.forEach(step => console.error(`Failed: ${step}`));
  return failedSteps.length > 0 ? 1 : 0;
});

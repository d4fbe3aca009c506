/** `npm run load-starter`: gives an empty backend the starter categories and guides. */
import { assertProjectConfigured } from './importer/project';
import { loadStarterContent } from './importer/starterContent';

async function main(): Promise<void> {
  assertProjectConfigured();
  const { categoryCount, guideCount } = await loadStarterContent();
  console.log(`Added ${categoryCount} categories and ${guideCount} guides`);
}

main().catch((error: Error) => {
  console.error(`error: ${error.message}`);
  process.exitCode = 1;
});

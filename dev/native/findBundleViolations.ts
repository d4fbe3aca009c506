export interface Bundle {
  code: string;
  /** The path of every bundled module, relative to the project root. */
  sources: string[];
}

const FORBIDDEN_SOURCE = /^(dev|test)\/|node_modules\/react-native-web\//;
const FIREBASE_PACKAGE = /^.*node_modules\/(firebase|@firebase\/[^/]+)(?=\/)/;
/** `@firebase/app` holds the component registry. Its ESM and CommonJS builds are two copies too. */
const FIREBASE_REGISTRY = /node_modules\/@firebase\/app\/dist\//;

function findDuplicateFirebasePackages(sources: string[]): string[] {
  const copiesByName = new Map<string, Set<string>>();
  for (const source of sources) {
    const [directory, name] = FIREBASE_PACKAGE.exec(source) ?? [];
    if (directory && name) {
      const copies = copiesByName.get(name) ?? new Set();
      copies.add(FIREBASE_REGISTRY.test(source) ? source : directory);
      copiesByName.set(name, copies);
    }
  }
  return [...copiesByName]
    .filter(([, copies]) => copies.size > 1)
    .map(([name, copies]) => `${copies.size} copies of ${name}`);
}

/** Returns a description of everything in `bundle` that a release must not contain. */
export function findBundleViolations(
  { code, sources }: Bundle,
  forbiddenStrings: string[],
): string[] {
  return [
    ...sources
      .filter(source => FORBIDDEN_SOURCE.test(source))
      .map(source => `the module ${source}`),
    ...forbiddenStrings
      .filter(text => code.includes(text))
      .map(text => `the string "${text}"`),
    ...findDuplicateFirebasePackages(sources),
  ];
}

import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { name as appName } from '../../../app.json';
import { colors } from '../../../src/config/theme';
import { readText } from '../support/files';

const MAIN = 'android/app/src/main';
const XML_PATHS = readdirSync(MAIN, {
  recursive: true,
  encoding: 'utf8',
}).filter(path => path.endsWith('.xml'));

function parseXml(path: string) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    textNodeName: 'text',
  });
  return parser.parse(readText(join(MAIN, path)));
}

const { manifest } = parseXml('AndroidManifest.xml');
const permissions: { name: string; node?: string }[] =
  manifest['uses-permission'];
const gradleProperties = readText('android/gradle.properties');

it.each(XML_PATHS)('has well-formed XML in %s', path => {
  expect(XMLValidator.validate(readText(join(MAIN, path)))).toBe(true);
});

it('defines every resource that an XML file references', () => {
  const xml = XML_PATHS.map(path => readText(join(MAIN, path))).join('\n');
  const fileResources = readdirSync(join(MAIN, 'res'), {
    recursive: true,
    encoding: 'utf8',
  }).map(path => path.replace(/^([a-z]+)[^/]*\/(\w+)\.\w+$/, '@$1/$2'));
  const valueResources = [
    ...xml.matchAll(/<(color|string|style) name="(\w+)"/g),
  ].map(([, type, name]) => `@${type}/${name}`);
  // AppCompat defines the abc_ resources.
  const references = xml.match(
    /@(color|drawable|mipmap|string|style)\/(?!abc_)\w+/g,
  );

  expect([...fileResources, ...valueResources]).toEqual(
    expect.arrayContaining(references!),
  );
});

describe('the manifest', () => {
  it('requests only the network, location and notification permissions', () => {
    const requestedNames = permissions
      .filter(({ node }) => node !== 'remove')
      .map(({ name }) => name);

    expect(requestedNames).toEqual([
      'android.permission.INTERNET',
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.POST_NOTIFICATIONS',
    ]);
  });

  it("removes Notifee's exact alarm permission", () => {
    expect(permissions).toContainEqual({
      name: 'android.permission.SCHEDULE_EXACT_ALARM',
      node: 'remove',
    });
  });

  it('opens mohona:// links', () => {
    expect(manifest.application.activity['intent-filter']).toContainEqual(
      expect.objectContaining({
        action: { name: 'android.intent.action.VIEW' },
        data: { scheme: 'mohona' },
      }),
    );
  });

  it('takes the Maps key from a Gradle placeholder', () => {
    expect(manifest.application['meta-data']).toEqual({
      name: 'com.google.android.geo.API_KEY',
      value: '${googleMapsApiKey}',
    });
  });

  it('excludes app data from backups', () => {
    expect(manifest.application.allowBackup).toBe('false');
  });
});

it.each([
  ['values', 'Mohona'],
  ['values-bn', 'মোহনা'],
])('names the app in %s as %s', (directory, expectedName) => {
  expect(parseXml(`res/${directory}/strings.xml`).resources.string).toEqual({
    name: 'app_name',
    text: expectedName,
  });
});

it("uses the theme's colours", () => {
  const resources: { name: string; text: string }[] = parseXml(
    'res/values/colors.xml',
  ).resources.color;

  expect(colors).toMatchObject(
    Object.fromEntries(resources.map(({ name, text }) => [name, text])),
  );
});

it('starts the component that the entry points register', () => {
  expect(readText(`${MAIN}/java/app/mohona/MainActivity.kt`)).toContain(
    `getMainComponentName(): String = "${appName}"`,
  );
});

it('loads dev/index.js in a debug build', () => {
  expect(readText(`${MAIN}/java/app/mohona/MainApplication.kt`)).toContain(
    'jsMainModulePath = "dev/index"',
  );
});

it('draws edge to edge on every Android version', () => {
  expect(gradleProperties).toMatch(/^edgeToEdgeEnabled=true$/m);
});

it('lets AsyncStorage hold at least twice the 13 MB of a 20,000-listing index', () => {
  const [, limitMegabytes] =
    /^AsyncStorage_db_size_in_MB=(\d+)$/m.exec(gradleProperties) ?? [];

  expect(Number(limitMegabytes)).toBeGreaterThanOrEqual(26);
});

it.each([
  ['com.google.gms:google-services', 'gmsGoogleServicesGradle'],
  [
    'com.google.firebase:firebase-crashlytics-gradle',
    'firebaseCrashlyticsGradle',
  ],
])(
  'uses the version of %s that React Native Firebase specifies',
  (plugin, versionKey) => {
    const { sdkVersions } = require('@react-native-firebase/app/package.json');

    expect(readText('android/build.gradle')).toContain(
      `"${plugin}:${sdkVersions.android[versionKey]}"`,
    );
  },
);

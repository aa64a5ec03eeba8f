import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { AndroidConfig, IOSConfig } from 'expo/config-plugins';

const { readAndroidManifestAsync, getMainApplicationOrThrow } = AndroidConfig.Manifest;

type Permission = AndroidConfig.Manifest.ManifestUsesPermission['$'];

export interface Finding {
  what: string;
  found: unknown;
  expected: unknown;
}

async function permissionsIn(manifestPath: string): Promise<Permission[]> {
  const { manifest } = await readAndroidManifestAsync(manifestPath);
  return (manifest['uses-permission'] ?? []).map((element) => element.$);
}

/** Gradle merges these into the app's own manifest. */
function libraryManifests(project: string): string[] {
  const modules = join(project, 'node_modules');
  const packagesIn = (folder: string): string[] =>
    existsSync(folder)
      ? readdirSync(folder)
          .filter((name) => !name.startsWith('.'))
          .flatMap((name) =>
            name.startsWith('@')
              ? packagesIn(join(folder, name))
              : [join(folder, name), ...packagesIn(join(folder, name, 'node_modules'))],
          )
      : [];
  return packagesIn(modules)
    .map((folder) => join(folder, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync);
}

async function inspectAndroid(project: string): Promise<Finding[]> {
  const path = join(project, 'android/app/src/main/AndroidManifest.xml');
  const permissions = (await Promise.all([path, ...libraryManifests(project)].map(permissionsIn))).flat();
  const namesOf = (list: Permission[]): string[] => list.map((permission) => permission['android:name']);
  const removed = namesOf(permissions.filter((permission) => permission['tools:node'] === 'remove'));
  const application = getMainApplicationOrThrow(await readAndroidManifestAsync(path));
  return [
    {
      what: 'Android permissions',
      found: [...new Set(namesOf(permissions))].filter((name) => !removed.includes(name)),
      expected: ['android.permission.RECORD_AUDIO'],
    },
    { what: 'Android cloud backup', found: application.$['android:allowBackup'], expected: 'false' },
    { what: 'Android services', found: application.service ?? [], expected: [] },
  ];
}

function inspectIos(project: string): Finding[] {
  const infoPlist = readFileSync(join(IOSConfig.Paths.getSourceRoot(project), 'Info.plist'), 'utf8');
  return [
    {
      what: 'iOS permissions',
      found: infoPlist.match(/\w+UsageDescription/g),
      expected: ['NSMicrophoneUsageDescription'],
    },
    { what: 'iOS background modes', found: infoPlist.includes('UIBackgroundModes'), expected: false },
    {
      what: 'Documents kept out of iCloud backup',
      found: IOSConfig.Paths.getAppDelegate(project).contents.includes('isExcludedFromBackup = true'),
      expected: true,
    },
  ];
}

/** What the generated `android` and `ios` projects ask for, beside what the app promises. */
export async function inspectPrivacy(project: string): Promise<Finding[]> {
  return [...(await inspectAndroid(project)), ...inspectIos(project)];
}

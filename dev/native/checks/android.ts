import assert from 'node:assert/strict';
import path from 'node:path';
import { name as componentName } from '../../../app.json';
import { ANDROID_MAIN, ANDROID_RES } from '../paths';
import {
  assertExists,
  captures,
  filesUnder,
  parseXml,
  read,
  readXml,
} from './files';
import { nativeLibraries } from './linking';

const MANIFEST = `${ANDROID_MAIN}/AndroidManifest.xml`;
const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml';
const SOURCES = `${ANDROID_MAIN}/java/app/trimmings`;

// Notifee's core comes as a binary. These are from its public source at 9.1.8.
const NOTIFEE_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_NOTIFICATION_POLICY',
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'FOREGROUND_SERVICE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  'WAKE_LOCK',
].map(name => `android.permission.${name}`);

/** As `type/name`. Each is a file of its own, or an element under values/. */
function resourcesIn(file: string) {
  const [type] = path.basename(path.dirname(file)).split('-');
  return type === 'values'
    ? [...read(file).matchAll(/<(\w+) name="(.+?)"/g)].map(
        ([, element, name]) => `${element}/${name}`,
      )
    : [`${type}/${path.parse(file).name}`];
}

function resources() {
  const defined = new Set(filesUnder(ANDROID_RES).flatMap(resourcesIn));
  const namedInXml = filesUnder('android/app/src')
    .filter(file => file.endsWith('.xml'))
    // AppCompat supplies the ones that start with abc_.
    .flatMap(file => captures(readXml(file), /@(\w+\/(?!abc_)\w+)/g));
  const alertIcons = captures(
    read('services/native/alerts/notification.ts'),
    /smallIcon: '(\w+)'/g,
  ).map(name => `drawable/${name}`);

  for (const resource of [...namedInXml, ...alertIcons]) {
    assert(defined.has(resource), `@${resource} is named but doesn't exist`);
  }
}

function classes() {
  for (const name of captures(read(MANIFEST), /android:name="\.(\w+)"/g)) {
    assertExists(`${SOURCES}/${name}.kt`);
  }
  assert(
    read(`${SOURCES}/MainActivity.kt`).includes(`"${componentName}"`),
    `MainActivity doesn't start ${componentName}`,
  );
}

function permissionsIn(manifest: string, mergeRule?: 'remove') {
  const elements: { 'android:name': string; 'tools:node'?: string }[] = [
    parseXml(manifest).manifest['uses-permission'] ?? [],
  ].flat();
  return elements
    .filter(element => element['tools:node'] === mergeRule)
    .map(element => element['android:name']);
}

function permissions() {
  const own = permissionsIn(MANIFEST);
  const removed = permissionsIn(RELEASE_MANIFEST, 'remove');
  const merged = [
    ...own,
    ...NOTIFEE_PERMISSIONS,
    ...nativeLibraries.flatMap(name =>
      permissionsIn(
        `node_modules/${name}/android/src/main/AndroidManifest.xml`,
      ),
    ),
  ];
  assert.deepEqual(
    new Set(merged.filter(name => !removed.includes(name))),
    new Set(own),
  );
}

function backupRules() {
  const older = parseXml(`${ANDROID_RES}/xml/backup_rules.xml`);
  const newer = parseXml(`${ANDROID_RES}/xml/data_extraction_rules.xml`);
  const rule = older['full-backup-content'];
  assert(rule.include?.path, 'The backup rules must name exactly one file');
  assert.deepEqual(newer['data-extraction-rules'], {
    'cloud-backup': rule,
    'device-transfer': rule,
  });
}

export const androidChecks = {
  "Android's XML parses and names resources that exist": resources,
  "Android's manifest names classes that start the app": classes,
  "A release has the app's own permissions and no library's": permissions,
  'Every kind of Android backup takes the same one file': backupRules,
};

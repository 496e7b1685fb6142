import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { project as XcodeProject, type Section } from 'xcode';
import { name as componentName } from '../../../app.json';
import { IOS_APP, IOS_ASSETS } from '../paths';
import {
  assertExists,
  captures,
  filesUnder,
  read,
  readPlist,
  readXml,
} from './files';

const PROJECT_FILE = `${IOS_APP}.xcodeproj/project.pbxproj`;
const TARGET = path.basename(IOS_APP);

const openProject = () => new XcodeProject(PROJECT_FILE).parseSync();
const unquoted = (text: string) => text.replaceAll('"', '');
const objectsIn = <T>(section: Section<T>) =>
  Object.values(section).filter(
    (value): value is T => typeof value !== 'string',
  );

function assertBundled(fileName: string) {
  const { files } = openProject().pbxResourcesBuildPhaseObj();
  assert(
    files.some(({ comment }) => comment === `${fileName} in Resources`),
    `${fileName} isn't copied into the app`,
  );
}

function projectFile() {
  for (const file of objectsIn(openProject().pbxFileReferenceSection())) {
    const madeByBuild =
      file.sourceTree === 'BUILT_PRODUCTS_DIR' || file.path.includes('Pods-');
    if (!madeByBuild) {
      assertExists(`ios/${unquoted(file.path)}`);
    }
  }

  const text = read(PROJECT_FILE);
  const scheme = readXml(
    `${IOS_APP}.xcodeproj/xcshareddata/xcschemes/${TARGET}.xcscheme`,
  );
  const defined = new Set(captures(text, /^\t\t([0-9A-F]{24}) /gm));
  for (const id of captures(text + scheme, /\b([0-9A-F]{24})\b/g)) {
    assert(defined.has(id), `Object ${id} is named but doesn't exist`);
  }
}

function fonts() {
  const files = readdirSync('assets/fonts').filter(name =>
    name.endsWith('.ttf'),
  );
  assert.deepEqual(readPlist(`${IOS_APP}/Info.plist`).UIAppFonts, files);
  files.forEach(assertBundled);
}

function launch() {
  const { UILaunchStoryboardName } = readPlist(`${IOS_APP}/Info.plist`);
  const storyboard = `${UILaunchStoryboardName}.storyboard`;
  assertBundled(storyboard);
  const xml = readXml(`${IOS_APP}/${storyboard}`);
  for (const name of captures(xml, /<image name="(.+?)"/g)) {
    assertExists(`${IOS_ASSETS}/${name}.imageset`);
  }
  for (const name of captures(xml, /<namedColor name="(.+?)"/g)) {
    assertExists(`${IOS_ASSETS}/${name}.colorset`);
  }
  assert(
    read(`${IOS_APP}/AppDelegate.swift`).includes(`"${componentName}"`),
    `AppDelegate doesn't start ${componentName}`,
  );
}

function images() {
  for (const file of filesUnder(IOS_ASSETS).filter(name =>
    name.endsWith('.json'),
  )) {
    const contents: { images?: { filename?: string }[] } = JSON.parse(
      read(file),
    );
    for (const { filename } of contents.images ?? []) {
      assert(filename, `${file} has an empty slot`);
      assertExists(path.join(path.dirname(file), filename));
    }
  }
}

function entitlements() {
  for (const configuration of ['Debug', 'Release']) {
    const file = openProject().getBuildProperty(
      'CODE_SIGN_ENTITLEMENTS',
      configuration,
      TARGET,
    );
    const granted = readPlist(`ios/${file}`);
    for (const name of [
      'usernotifications.time-sensitive',
      'icloud-services',
      'ubiquity-container-identifiers',
      'ubiquity-kvstore-identifier',
    ]) {
      assert(
        granted[`com.apple.developer.${name}`],
        `${configuration} lacks ${name}`,
      );
    }
  }
}

function privacy() {
  assertBundled('PrivacyInfo.xcprivacy');
  const manifest = readPlist(`${IOS_APP}/PrivacyInfo.xcprivacy`);
  assert.equal(manifest.NSPrivacyTracking, false);
  assert.deepEqual(manifest.NSPrivacyCollectedDataTypes, []);
}

export const iosChecks = {
  'The Xcode project parses and names files that exist': projectFile,
  'iOS bundles and declares every font': fonts,
  'iOS shows the splash and starts the app': launch,
  'Every iOS image slot is filled': images,
  'iOS is entitled to time-sensitive alerts and iCloud': entitlements,
  'The privacy manifest declares no tracking and no data': privacy,
};

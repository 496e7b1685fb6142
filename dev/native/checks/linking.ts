import assert from 'node:assert/strict';
import { existsSync, rmSync } from 'node:fs';
import { codegenConfig, dependencies } from '../../../package.json';
import { ANDROID_MAIN, OUTPUT } from '../paths';
import { reactNative } from '../reactNativeCli';
import { captures, filesUnder, read } from './files';

interface Autolinking {
  dependencies: Record<
    string,
    { platforms: { ios: unknown; android: unknown } }
  >;
}

const IOS_ONLY = 'react-native-cloud-storage';

export const nativeLibraries = Object.keys(dependencies).filter(name =>
  existsSync(`node_modules/${name}/android/src`),
);

function autolinking() {
  const config: Autolinking = JSON.parse(reactNative('config'));
  for (const name of nativeLibraries) {
    const linked = config.dependencies[name]?.platforms;
    assert.deepEqual(
      { name, ios: Boolean(linked?.ios), android: Boolean(linked?.android) },
      { name, ios: true, android: name !== IOS_ONLY },
    );
  }
}

const asKotlin = (javaSignature: string) =>
  javaSignature.replace(/(\w+) (\w+)/g, '$2: $1');

function codegen() {
  const folder = `${OUTPUT}/codegen`;
  rmSync(folder, { recursive: true, force: true });
  reactNative('codegen', '--platform', 'all', '--outputPath', folder);

  const spec = filesUnder(folder).find(file =>
    file.endsWith('NativeBlockStoreAndroidSpec.java'),
  );
  assert(spec, 'Codegen made no spec for Block Store');
  const javaPackage = codegenConfig.android.javaPackageName.replaceAll(
    '.',
    '/',
  );
  const kotlin = read(
    `${ANDROID_MAIN}/java/${javaPackage}/BlockStoreModule.kt`,
  );
  assert.deepEqual(
    captures(kotlin, /override fun (.+\))/g),
    captures(read(spec), /abstract void (.+\))/g).map(asKotlin),
  );
}

export const linkingChecks = {
  'Every library autolinks, and iCloud only on iOS': autolinking,
  'Codegen runs, and the Kotlin module matches its spec': codegen,
};

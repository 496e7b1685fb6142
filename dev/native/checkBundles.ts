import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { OUTPUT } from './paths';
import { reactNative } from './reactNativeCli';

/** The bytecode of the same libraries in a minimal app. */
const BARE_STACK_MB = 3.9;
const GOAL = 1.2;
const NEVER_SHIPPED = ['dev', 'test'];

// The package has no `bin` entry. React Native's own builds use these paths.
const HERMESC = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'}/hermesc`;

function makeBundle(platform: string) {
  const bundle = `${OUTPUT}/${platform}/index.bundle`;
  mkdirSync(path.dirname(bundle), { recursive: true });
  reactNative(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // As in a phone build, which leaves minifying to Hermes.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
    `--assets-dest=${path.dirname(bundle)}`,
  );
  return bundle;
}

function toolingIn(bundle: string) {
  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(`${bundle}.map`, 'utf8'),
  );
  return sourceMap.sources
    .map(source => path.relative('.', source))
    .filter(file =>
      NEVER_SHIPPED.some(folder => file.startsWith(folder + path.sep)),
    );
}

/** NativeWind can give a class one font in the preview and another on a phone. */
function fontsMissingFrom(bundle: string) {
  const code = readFileSync(bundle, 'utf8');
  return readdirSync('assets/fonts')
    .filter(file => file.endsWith('.ttf'))
    .map(file => path.basename(file, '.ttf'))
    .filter(font => !code.includes(font));
}

function bytecodeMegabytes(bundle: string) {
  const bytecode = `${bundle}.hbc`;
  execFileSync(HERMESC, [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecode,
    bundle,
  ]);
  return statSync(bytecode).size / 1e6;
}

// One at a time: the platforms share NativeWind's cache.
for (const platform of ['ios', 'android']) {
  const bundle = makeBundle(platform);
  const faults = [
    ...toolingIn(bundle).map(file => `holds ${file}`),
    ...fontsMissingFrom(bundle).map(font => `never uses ${font}`),
  ];
  for (const fault of faults) {
    console.error(`✗ The ${platform} bundle ${fault}`);
    process.exitCode = 1;
  }
  const megabytes = bytecodeMegabytes(bundle);
  console.log(
    `${platform}: ${megabytes.toFixed(2)} MB of bytecode, ` +
      `${(megabytes / BARE_STACK_MB).toFixed(2)}× the bare stack's ${BARE_STACK_MB} MB ` +
      `(goal: at most ${GOAL}×)`,
  );
}

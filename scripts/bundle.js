// Builds the phone bundles and runs the native checks that need no platform SDK.
const assert = require('node:assert/strict');
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build', 'bundles');
const MAX_SCRIPT_BYTES = 4_000_000;
const PLATFORMS = ['android', 'ios'];
const FAKE_UNIT_ENTRY = 'dev/phone/index.tsx';

// React Native's own builds locate the compiler by this layout.
const HERMESC_PATH = path.join(
  path.dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  {
    darwin: 'osx-bin/hermesc',
    linux: 'linux64-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
  }[process.platform],
);

function runCommand(executable, args) {
  return execFileSync(executable, args, {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

function runReactNative(command, options = {}) {
  const cliPath = require.resolve('react-native/cli.js');
  const flags = Object.entries(options).flatMap(([name, value]) => [
    `--${name}`,
    value,
  ]);
  return runCommand(process.execPath, [cliPath, command, ...flags]);
}

function buildBundle(name, entryFile, platform) {
  const basePath = path.join(OUTPUT_DIRECTORY, `${name}.${platform}`);
  runReactNative('bundle', {
    platform,
    dev: 'false',
    'entry-file': entryFile,
    'bundle-output': `${basePath}.js`,
    'sourcemap-output': `${basePath}.map`,
  });
  runCommand(HERMESC_PATH, [
    ...['-O', '-w', '-emit-binary', '-output-source-map'],
    ...['-out', `${basePath}.hbc`, `${basePath}.js`],
  ]);

  const scriptBytes = fs.statSync(`${basePath}.js`).size;
  const bytecodeBytes = fs.statSync(`${basePath}.hbc`).size;
  console.log(
    `${name} ${platform}: ${scriptBytes} bytes of JavaScript, ${bytecodeBytes} bytes of bytecode`,
  );
  const {sources} = JSON.parse(fs.readFileSync(`${basePath}.map`, 'utf8'));
  return {
    scriptBytes,
    developmentSources: sources
      .map(source => path.relative(ROOT_DIRECTORY, source))
      .filter(source => /^(dev|test)[/\\]/.test(source)),
  };
}

function checkBundles(platform) {
  const release = buildBundle('release', 'index.js', platform);
  assert.deepEqual(
    release.developmentSources,
    [],
    `The ${platform} release bundle contains ${release.developmentSources}`,
  );
  assert(
    release.scriptBytes <= MAX_SCRIPT_BYTES,
    `The ${platform} release bundle exceeds ${MAX_SCRIPT_BYTES} bytes`,
  );

  // This also proves that the check above can detect such sources.
  const fakeUnit = buildBundle('fake-unit', FAKE_UNIT_ENTRY, platform);
  assert(
    fakeUnit.developmentSources.includes(path.normalize(FAKE_UNIT_ENTRY)),
    `The ${platform} source map does not list ${FAKE_UNIT_ENTRY}`,
  );
}

function checkNativeProjects() {
  const {project} = JSON.parse(runReactNative('config'));
  for (const platform of PLATFORMS) {
    assert(project[platform], `Autolinking finds no ${platform} project`);
  }
  runReactNative('codegen', {
    platform: 'all',
    outputPath: path.join(OUTPUT_DIRECTORY, 'codegen'),
  });
  console.log('Autolinking and codegen passed');
}

fs.rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
checkNativeProjects();
PLATFORMS.forEach(checkBundles);

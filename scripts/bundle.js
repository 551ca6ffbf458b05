// Builds the release Hermes bytecode of both platforms, and fails on excess size or development code.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const MAXIMUM_BUNDLE_BYTES = 4_700_000;
const DEVELOPMENT_MODULE =
  /^(dev|test|e2e|server\/(?!src\/input-rules\/))|__tests__|node_modules\/react-(native-web|dom)\//;
const HERMESC_PATHS = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const hermesDirectory = path.dirname(
  require.resolve('hermes-compiler/package.json'),
);
const hermescPath = path.join(
  hermesDirectory,
  'hermesc',
  HERMESC_PATHS[process.platform],
);

function runProgram(program, programArguments) {
  execFileSync(program, programArguments, {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Uses the flags of the Gradle plugin's release build. */
function buildBundle(platform) {
  const scriptPath = `build/${platform}.js`;
  const bytecodePath = `build/${platform}.hbc`;
  runProgram(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${scriptPath}`,
    `--sourcemap-output=${scriptPath}.map`,
  ]);
  runProgram(hermescPath, [
    '-w',
    '-O',
    '-output-source-map',
    '-emit-binary',
    '-out',
    bytecodePath,
    scriptPath,
  ]);
  return { bytecodePath, sourceMapPath: `${scriptPath}.map` };
}

function findDevelopmentModules(sourceMapPath) {
  const { sources } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  return sources
    .map(source => path.relative('.', source).replaceAll(path.sep, '/'))
    .filter(source => DEVELOPMENT_MODULE.test(source));
}

fs.mkdirSync('build', { recursive: true });
for (const platform of ['android', 'ios']) {
  const { bytecodePath, sourceMapPath } = buildBundle(platform);
  const byteCount = fs.statSync(bytecodePath).size;
  console.log(`${bytecodePath}: ${byteCount} bytes`);

  const problems = findDevelopmentModules(sourceMapPath).map(
    source => `contains the development module ${source}`,
  );
  if (byteCount > MAXIMUM_BUNDLE_BYTES) {
    problems.push(`exceeds ${MAXIMUM_BUNDLE_BYTES} bytes`);
  }
  for (const problem of problems) {
    console.error(`${bytecodePath} ${problem}`);
    process.exitCode = 1;
  }
}

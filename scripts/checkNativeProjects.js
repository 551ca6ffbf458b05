// Runs the steps of a native build that need no platform SDK: autolinking and codegen.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const { dependencies } = require('../package.json');

function runNode(nodeArguments) {
  return execFileSync(process.execPath, nodeArguments, {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
}

function hasNativeCode(packageName) {
  return (
    packageName !== 'react-native' &&
    fs.existsSync(`node_modules/${packageName}/android`)
  );
}

const config = JSON.parse(
  runNode(['node_modules/react-native/cli.js', 'config']),
);
const nativePackages = Object.keys(dependencies).filter(hasNativeCode);

for (const platform of ['android', 'ios']) {
  const unlinkedPackages = nativePackages.filter(
    name => !config.dependencies[name]?.platforms[platform],
  );
  if (!config.project[platform] || unlinkedPackages.length > 0) {
    throw new Error(
      `Autolinking failed for ${platform}: ${unlinkedPackages.join(', ') || 'project not found'}`,
    );
  }
  runNode([
    'node_modules/react-native/cli.js',
    'codegen',
    '--platform',
    platform,
    '--outputPath',
    `build/codegen/${platform}`,
  ]);
  console.log(
    `${platform}: ${nativePackages.length} packages autolinked, codegen succeeded`,
  );
}

// Builds both release bundles into build/bundle and compiles them with hermesc. Fails when the
// bytecode exceeds its budget or holds a module from dev/ or test/.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { join, relative } from 'node:path';

const MAX_BYTECODE_SIZE_BYTES = 5_000_000;
const FORBIDDEN_MODULE_PATTERN = /^(dev|test)[\\/]/;
const HERMESC_PATH = join(
  'node_modules/hermes-compiler/hermesc',
  { linux: 'linux64-bin/hermesc', darwin: 'osx-bin/hermesc', win32: 'win64-bin/hermesc.exe' }[
    process.platform
  ],
);

function formatMegabytes(sizeBytes) {
  return `${(sizeBytes / 1_000_000).toFixed(2)} MB`;
}

function buildBundle(platform) {
  const outputDirectory = join('build/bundle', platform);
  const bundlePath = join(outputDirectory, 'index.js');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = join(outputDirectory, 'index.hbc');
  mkdirSync(outputDirectory, { recursive: true });

  // The native builds skip minification too, since hermesc does the optimising.
  execFileSync(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  // As in the native builds, debug information goes to a source map and not into the bytecode.
  const hermescOptions = ['-O', '-w', '-emit-binary', '-output-source-map'];
  execFileSync(HERMESC_PATH, [...hermescOptions, '-out', bytecodePath, bundlePath]);

  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return {
    sizeBytes: statSync(bytecodePath).size,
    modulePaths: sources.map(source => relative('.', source)),
  };
}

for (const platform of ['android', 'ios']) {
  const { sizeBytes, modulePaths } = buildBundle(platform);
  console.log(
    `${platform}: ${formatMegabytes(sizeBytes)} of bytecode, ${modulePaths.length} modules`,
  );

  if (sizeBytes > MAX_BYTECODE_SIZE_BYTES) {
    console.error(`${platform}: bytecode exceeds ${formatMegabytes(MAX_BYTECODE_SIZE_BYTES)}`);
    process.exitCode = 1;
  }
  for (const modulePath of modulePaths.filter(path => FORBIDDEN_MODULE_PATTERN.test(path))) {
    console.error(`${platform}: release bundle contains ${modulePath}`);
    process.exitCode = 1;
  }
}

// Runs React Native's codegen into build/codegen and checks what it can without a compiler: that
// the Kotlin module matches its generated base class, and that every native library is autolinked.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_DIRECTORY = 'build/codegen';
const PLATFORMS = ['android', 'ios'];
const MODULE_PATH = 'android/app/src/main/java/app/tuvera/device/DeviceControlModule.kt';
const BASE_CLASS_PATH_SUFFIX = 'NativeDeviceControlAndroidSpec.java';
const KOTLIN_TYPES = { boolean: 'Boolean', double: 'Double', void: 'Unit' };

function runNode(...args) {
  return execFileSync(process.execPath, args, { encoding: 'utf8' });
}

function formatSignature(name, parameterTypes, returnType) {
  const toKotlinType = type => KOTLIN_TYPES[type] ?? type;
  return `${name}(${parameterTypes.map(toKotlinType).join(', ')}): ${toKotlinType(returnType)}`;
}

function parseAbstractMethods(javaSource) {
  return [...javaSource.matchAll(/public abstract (\w+) (\w+)\((.*)\);/g)].map(
    ([, returnType, name, parameters]) =>
      formatSignature(name, parameters.match(/\w+(?= \w)/g) ?? [], returnType),
  );
}

function parseOverrides(kotlinSource) {
  return [...kotlinSource.matchAll(/override fun (\w+)\(([^)]*)\)(?:: (\w+))?/g)].map(
    ([, name, parameters, returnType = 'Unit']) =>
      formatSignature(name, parameters.match(/(?<=: )\w+/g) ?? [], returnType),
  );
}

function checkKotlinModule() {
  const baseClassPath = readdirSync(OUTPUT_DIRECTORY, { recursive: true }).find(path =>
    path.endsWith(BASE_CLASS_PATH_SUFFIX),
  );
  assert(baseClassPath, `Codegen wrote no ${BASE_CLASS_PATH_SUFFIX}`);
  const baseClass = readFileSync(join(OUTPUT_DIRECTORY, baseClassPath), 'utf8');
  const signatures = parseAbstractMethods(baseClass);
  const overrides = parseOverrides(readFileSync(MODULE_PATH, 'utf8'));
  assert(signatures.length > 0, `No abstract method found in ${baseClassPath}`);
  for (const signature of signatures) {
    assert(overrides.includes(signature), `${MODULE_PATH} does not override ${signature}`);
  }
  console.log(`DeviceControlModule overrides all ${signatures.length} generated methods`);
}

function checkAutolinking() {
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
  const config = JSON.parse(runNode('node_modules/react-native/cli.js', 'config'));
  const nativeLibraries = Object.keys(dependencies).filter(name =>
    existsSync(join('node_modules', name, 'android')),
  );
  for (const name of nativeLibraries) {
    for (const platform of PLATFORMS) {
      assert(
        config.dependencies[name]?.platforms[platform],
        `${name} is not linked on ${platform}`,
      );
    }
  }
  console.log(`${nativeLibraries.length} native libraries are autolinked on both platforms`);
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
for (const platform of PLATFORMS) {
  const script = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
  runNode(script, '-p', '.', '-t', platform, '-o', join(OUTPUT_DIRECTORY, platform));
}
checkKotlinModule();
checkAutolinking();

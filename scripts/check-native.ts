/** Checks autolinking, codegen and font linking for both platforms, without a platform SDK. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';

interface PackageManifest {
  dependencies: Record<string, string>;
  codegenConfig?: { name: string };
}

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<string, object | null> }>;
}

const PLATFORMS = ['android', 'ios'];
const CODEGEN_DIRECTORY = 'build/codegen';

function runNodeScript(...commandArguments: string[]): string {
  return execFileSync(process.execPath, commandArguments, { encoding: 'utf8' });
}

function readManifest(directory: string): PackageManifest {
  return JSON.parse(readFileSync(`${directory}/package.json`, 'utf8'));
}

function listNativePackages(): string[] {
  return Object.keys(readManifest('.').dependencies).filter(name =>
    existsSync(`node_modules/${name}/android`)
  );
}

function checkAutolinking(packageNames: string[]): void {
  const config: AutolinkingConfig = JSON.parse(
    runNodeScript('node_modules/react-native/cli.js', 'config')
  );
  for (const name of packageNames) {
    for (const platform of PLATFORMS) {
      assert(config.dependencies[name]?.platforms[platform], `${name} is not linked: ${platform}`);
    }
  }
  console.log(`autolinking: ${packageNames.length} libraries on both platforms`);
}

function checkCodegen(packageNames: string[], platform: string): void {
  const outputDirectory = `${CODEGEN_DIRECTORY}/${platform}`;
  rmSync(outputDirectory, { recursive: true, force: true });
  const generator = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
  runNodeScript(generator, '-p', '.', '-t', platform, '-o', outputDirectory);

  const outputPaths = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' });
  const specNames = packageNames.flatMap(
    name => readManifest(`node_modules/${name}`).codegenConfig?.name ?? []
  );
  for (const specName of specNames) {
    const isGenerated = outputPaths.some(path => path.includes(specName));
    assert(isGenerated, `codegen wrote no file for ${specName} in ${outputDirectory}`);
  }
  console.log(`codegen: ${specNames.length} specs for ${platform}`);
}

/** Gradle copies the whole font directory, but Xcode needs each file listed in two files. */
function checkIosFonts(): void {
  const fontNames = readdirSync('src/assets/fonts').filter(name => name.endsWith('.ttf'));
  for (const path of ['ios/Skyfolio/Info.plist', 'ios/Skyfolio.xcodeproj/project.pbxproj']) {
    const listedNames = new Set(readFileSync(path, 'utf8').match(/[\w-]+\.ttf/g));
    assert.deepEqual(listedNames, new Set(fontNames), `${path} does not match src/assets/fonts`);
  }
  console.log(`fonts: ${fontNames.length} linked`);
}

const nativePackages = listNativePackages();
checkAutolinking(nativePackages);
PLATFORMS.forEach(platform => checkCodegen(nativePackages, platform));
checkIosFonts();

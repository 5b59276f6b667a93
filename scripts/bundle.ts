/** Builds both release bundles, compiles them to Hermes bytecode and checks their contents. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative } from 'node:path';

interface IndexSourceMap {
  sections: { map: { sources: string[] } }[];
}

const OUTPUT_DIRECTORY = 'build/bundles';
const FORBIDDEN_MODULE_PATTERN =
  /^(dev|tests)\/|(^|\/)__tests__\/|^node_modules\/(react-native-web|react-dom)\//;
const HERMESC_BY_PLATFORM: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function createBundle(platform: string, bundlePath: string): void {
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      '--entry-file=index.js',
      `--platform=${platform}`,
      '--dev=false',
      // As in the native builds, which leave minification to Hermes.
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--assets-dest=${OUTPUT_DIRECTORY}/${platform}-assets`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    { stdio: ['ignore', 'ignore', 'inherit'] }
  );
}

/** Returns the size of the bytecode in bytes. `-output-source-map` moves debug data out of it. */
function compileBytecode(bundlePath: string): number {
  const hermesc = `node_modules/hermes-compiler/hermesc/${HERMESC_BY_PLATFORM[process.platform]}`;
  const bytecodePath = `${bundlePath}.hbc`;
  const flags = ['-O', '-w', '-emit-binary', '-output-source-map', '-out', bytecodePath];
  execFileSync(hermesc, [...flags, bundlePath], { stdio: 'inherit' });
  return statSync(bytecodePath).size;
}

function listModulePaths(bundlePath: string): string[] {
  const sourceMap: IndexSourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return sourceMap.sections
    .flatMap(section => section.map.sources)
    .map(source => relative('.', source).replaceAll('\\', '/'));
}

/** Every test login is an e-mail address that appears in dev/. */
function listTestLogins(): string[] {
  const matches = execFileSync(
    'git',
    ['grep', '-hoIE', '[[:alnum:]._+-]+@[[:alpha:]][[:alnum:].-]*\\.[[:alpha:]]{2,}', '--', 'dev'],
    { encoding: 'utf8' }
  );
  return [...new Set(matches.trim().split('\n'))];
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
const testLogins = listTestLogins();

for (const platform of ['android', 'ios']) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  createBundle(platform, bundlePath);

  const bundleText = readFileSync(bundlePath, 'utf8');
  const modulePaths = listModulePaths(bundlePath);
  const violations = [
    ...modulePaths.filter(path => FORBIDDEN_MODULE_PATTERN.test(path)),
    ...testLogins.filter(login => bundleText.includes(login)),
  ];
  if (violations.length > 0) {
    throw new Error(`${platform} bundle contains development code:\n${violations.join('\n')}`);
  }

  const megabytes = (compileBytecode(bundlePath) / 1e6).toFixed(2);
  console.log(`${platform}: ${modulePaths.length} modules, ${megabytes} MB of Hermes bytecode`);
}

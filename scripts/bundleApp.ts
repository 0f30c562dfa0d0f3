/** Builds the Android and iOS release bundles, compiles them to Hermes bytecode and checks them. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];
const MAX_BYTECODE_BYTES = 5_500_000;
const UNSHIPPED_DIRECTORIES = ['dev', 'test', 'benchmarks', 'scripts'];
const HERMES_COMPILER_BY_HOST: Record<string, string> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function buildBundle(
  platform: string,
  bundlePath: string,
  sourceMapPath: string,
): void {
  const options = [
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ];
  execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', 'bundle', ...options],
    { stdio: 'inherit' },
  );
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const compilerPath = path.join(
    'node_modules/hermes-compiler/hermesc',
    HERMES_COMPILER_BY_HOST[process.platform],
  );
  // These are the flags of a Gradle release build, which moves debug information to a source map.
  const options = ['-O', '-w', '-emit-binary', '-output-source-map'];
  execFileSync(compilerPath, [...options, '-out', bytecodePath, bundlePath], {
    stdio: 'inherit',
  });
}

function validateSources(sourceMapPath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  const unshippedSources = sources
    .map(source => path.relative('.', source))
    .filter(source =>
      UNSHIPPED_DIRECTORIES.includes(source.split(path.sep)[0]),
    );
  if (unshippedSources.length > 0) {
    throw new Error(
      `${sourceMapPath} lists development modules: ${unshippedSources.join(', ')}`,
    );
  }
}

function validateSize(bytecodePath: string): void {
  const { size } = statSync(bytecodePath);
  console.log(`${bytecodePath}: ${(size / 1e6).toFixed(2)} MB`);
  if (size > MAX_BYTECODE_BYTES) {
    throw new Error(
      `${bytecodePath} has ${size} bytes; the limit is ${MAX_BYTECODE_BYTES}.`,
    );
  }
}

mkdirSync('build', { recursive: true });
for (const platform of PLATFORMS) {
  const bundlePath = `build/${platform}.js`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `build/${platform}.hbc`;
  buildBundle(platform, bundlePath, sourceMapPath);
  validateSources(sourceMapPath);
  compileBytecode(bundlePath, bytecodePath);
  validateSize(bytecodePath);
}

import {execFile} from 'node:child_process';
import {mkdir, readFile, rm, stat} from 'node:fs/promises';
import path from 'node:path';
import {promisify} from 'node:util';

export const PLATFORMS = ['android', 'ios'] as const;

export type ReleaseBundle = {
  platform: (typeof PLATFORMS)[number];
  bundlePath: string;
  bundleByteCount: number;
  bytecodeByteCount: number;
  /** Every module and asset in the bundle, relative to the project root, with forward slashes. */
  sourcePaths: string[];
};

const PROJECT_ROOT = path.resolve(__dirname, '../..');

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const FORBIDDEN_SOURCES = [
  {pattern: /^(dev|test)\/|^src\/.*\.test\./, reason: 'development code'},
  {
    pattern: /node_modules\/(react-native-web|react-dom)\//,
    reason: 'the web renderer',
  },
  {
    pattern: /\.[ot]tf$/,
    reason: 'a font that the native projects already ship',
  },
];

/** Returns one message for each path that a release bundle must not contain. */
export function findForbiddenSources(sourcePaths: string[]): string[] {
  return FORBIDDEN_SOURCES.flatMap(({pattern, reason}) =>
    sourcePaths
      .filter(sourcePath => pattern.test(sourcePath))
      .map(sourcePath => `${sourcePath} is ${reason}`),
  );
}

function runCommand(executablePath: string, args: string[]) {
  return promisify(execFile)(executablePath, args, {cwd: PROJECT_ROOT});
}

function resolveHermesCompiler(): string {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (!hermescPath) {
    throw new Error(`hermes-compiler has no binary for ${process.platform}.`);
  }
  return require.resolve(`hermes-compiler/hermesc/${hermescPath}`);
}

async function readSourcePaths(sourceMapPath: string): Promise<string[]> {
  const sourceMap: {sources: string[]} = JSON.parse(
    await readFile(sourceMapPath, 'utf8'),
  );
  return sourceMap.sources.map(source =>
    path
      .relative(PROJECT_ROOT, path.resolve(PROJECT_ROOT, source))
      .replaceAll(path.sep, '/'),
  );
}

/** Writes the bundle and its Hermes bytecode to build/<platform>, with the flags of Gradle's and Xcode's release builds. */
export async function buildReleaseBundle(
  platform: ReleaseBundle['platform'],
): Promise<ReleaseBundle> {
  const outputDirectory = path.join(PROJECT_ROOT, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.js');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  await rm(outputDirectory, {recursive: true, force: true});
  await mkdir(outputDirectory, {recursive: true});

  await runCommand(process.execPath, [
    require.resolve('react-native/cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  // Without -output-source-map, the bytecode embeds its debug information.
  await runCommand(resolveHermesCompiler(), [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  return {
    platform,
    bundlePath,
    bundleByteCount: (await stat(bundlePath)).size,
    bytecodeByteCount: (await stat(bytecodePath)).size,
    sourcePaths: await readSourcePaths(sourceMapPath),
  };
}

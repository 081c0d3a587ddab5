import {
  buildReleaseBundle,
  findForbiddenSources,
  PLATFORMS,
} from './releaseBundle';

function formatByteCount(byteCount: number): string {
  return `${byteCount.toLocaleString('en')} bytes`;
}

async function buildAndCheckBundles() {
  for (const platform of PLATFORMS) {
    console.log(`Building build/${platform}`);
    const bundle = await buildReleaseBundle(platform);
    console.log(`  Modules          ${bundle.sourcePaths.length}`);
    console.log(
      `  JavaScript       ${formatByteCount(bundle.bundleByteCount)}`,
    );
    console.log(
      `  Hermes bytecode  ${formatByteCount(bundle.bytecodeByteCount)}`,
    );
    for (const message of findForbiddenSources(bundle.sourcePaths)) {
      console.error(`The ${platform} bundle has a forbidden file: ${message}.`);
      process.exitCode = 1;
    }
  }
}

buildAndCheckBundles().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});

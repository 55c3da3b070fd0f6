import { readdirSync, readFileSync, statSync } from "node:fs";

const MAX_BUNDLE_BYTES = 6_500_000;
const DEVELOPMENT_SOURCE = /^\/(dev|test|scripts)\//;

/** Checks the output of `npm run export:native` against its source maps. */
function checkBundle(platform: string): void {
  const directory = `dist/_expo/static/js/${platform}`;
  const bundlePath = `${directory}/${readdirSync(directory).find((fileName) => fileName.endsWith(".hbc"))}`;
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"));
  const sizeBytes = statSync(bundlePath).size;

  if (!sources.includes("/index.ts")) throw new Error(`The ${platform} source map lacks /index.ts`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development sources: ${developmentSources.join(", ")}`,
    );
  }
  if (sizeBytes > MAX_BUNDLE_BYTES) {
    throw new Error(
      `The ${platform} bundle has ${sizeBytes} bytes; the limit is ${MAX_BUNDLE_BYTES}`,
    );
  }
  console.log(
    `${platform}: ${(sizeBytes / 1e6).toFixed(2)} MB of Hermes bytecode, with no development source`,
  );
}

checkBundle("ios");
checkBundle("android");

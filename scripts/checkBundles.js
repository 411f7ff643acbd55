// Checks the output of `npm run export`.
const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { test } = require('node:test');

const OUTPUT_DIRECTORY = path.join(__dirname, '../dist');
const MAX_BYTECODE_BYTES = 4_900_000;
const MAX_ASSET_BYTES = 5_000_000;

function readJson(relativePath) {
  return JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function assertTotalSize(testContext, relativePaths, maxByteCount) {
  const byteCount = relativePaths.reduce(
    (sum, relativePath) => sum + fs.statSync(path.join(OUTPUT_DIRECTORY, relativePath)).size,
    0,
  );
  testContext.diagnostic(`${byteCount} bytes`);
  assert.ok(
    byteCount <= maxByteCount,
    `byteCount must be at most ${maxByteCount}, received ${byteCount}`,
  );
}

const { fileMetadata } = readJson('metadata.json');

test('the Android bytecode is within its budget', (testContext) => {
  assertTotalSize(testContext, [fileMetadata.android.bundle], MAX_BYTECODE_BYTES);
});

test('the Android assets are within their budget', (testContext) => {
  assertTotalSize(
    testContext,
    fileMetadata.android.assets.map((asset) => asset.path),
    MAX_ASSET_BYTES,
  );
});

for (const platform of ['android', 'ios']) {
  test(`the ${platform} bundle holds nothing from dev/ or test/`, () => {
    const { sources } = readJson(`${fileMetadata[platform].bundle}.map`);

    assert.ok(sources.includes('/App.js'), 'source paths must be relative to the project root');
    assert.deepEqual(
      sources.filter((source) => /^\/(dev|test)\//.test(source)),
      [],
    );
  });
}

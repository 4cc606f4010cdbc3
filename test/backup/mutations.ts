import * as fc from 'fast-check';

import { SAMPLE_BYTES } from './backupFiles';

type Mutation<Value> = (value: Value) => Value;
type Path = string[];

const sampleValue = JSON.parse(SAMPLE_BYTES.toString());

function spliceBytes(offset: number, deleteCount: number, insertedBytes: Uint8Array) {
  return (bytes: Buffer) =>
    Buffer.concat([bytes.subarray(0, offset), insertedBytes, bytes.subarray(offset + deleteCount)]);
}

// Without `noBias`, most offsets would fall on the first and last bytes.
const offsetArbitrary = fc.noBias(fc.nat(SAMPLE_BYTES.length - 1));
const lengthArbitrary = fc.integer({ min: 1, max: 400 });
const tokenArbitrary = fc
  .constantFrom(...'{}[]",:\\-.09eTZ \n\0\uFEFF', 'null', '\\u', '\\uD800', 'e999')
  .map((token) => Buffer.from(token));

const byteMutationArbitrary: fc.Arbitrary<Mutation<Buffer>> = fc.oneof(
  // Flips one bit.
  fc.tuple(offsetArbitrary, fc.nat(7)).map(
    ([offset, bitIndex]) =>
      (bytes) =>
        spliceBytes(offset, 1, Uint8Array.of(bytes[offset] ^ (1 << bitIndex)))(bytes),
  ),
  // Inserts or overwrites with a token or random bytes.
  fc
    .tuple(offsetArbitrary, fc.nat(1), fc.oneof(tokenArbitrary, fc.uint8Array({ maxLength: 4 })))
    .map((parameters) => spliceBytes(...parameters)),
  // Deletes a range.
  fc
    .tuple(offsetArbitrary, lengthArbitrary)
    .map(([offset, length]) => spliceBytes(offset, length, Buffer.alloc(0))),
  // Repeats a range.
  fc.tuple(offsetArbitrary, lengthArbitrary).map(
    ([offset, length]) =>
      (bytes) =>
        spliceBytes(offset, 0, bytes.subarray(offset, offset + length))(bytes),
  ),
  // Truncates.
  offsetArbitrary.map((offset) => (bytes) => bytes.subarray(0, offset)),
);

function listPaths(value: unknown): Path[] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listPaths(child).map((path) => [key, ...path]),
  ]);
}

function getValue(root, path: Path) {
  return path.reduce((value, key) => value?.[key], root);
}

const cloneJson = (value) => JSON.parse(JSON.stringify(value));

/** Sets `path` to `value`, or removes it for undefined. Does nothing when its parent is gone. */
function setValue(path: Path, value: unknown): Mutation<object> {
  return (root) => {
    const parent = getValue(root, path.slice(0, -1));
    const key = path[path.length - 1];
    if (typeof parent !== 'object' || parent === null) return root;

    if (value !== undefined) parent[key] = cloneJson(value);
    else if (Array.isArray(parent)) parent.splice(Number(key), 1);
    else delete parent[key];
    return root;
  };
}

const BOUNDARY_VALUES = [
  ...[null, true, -1, 0, 1, 2, 1.5, 130, 131, 1889, 1890, 2028, 1e308, '', ' ', [], {}],
  ...['0000-01-01', '2027-02-29', '2027-01-14', '2027-01-15', '9999-12-31', '__proto__'],
  ...['0000-01-01T00:00:00+23:59', '9999-12-31T23:59:59.999-23:59', '2027-01-12T24:00:00Z'],
  ...['\uD800', '\0', 'a'.repeat(121), 'a'.repeat(5001), { length: 1 }, { toString: null }],
];

const samplePaths = listPaths(sampleValue);
const pathArbitrary = fc.noBias(fc.constantFrom(...samplePaths));

const structuralMutationArbitrary: fc.Arbitrary<Mutation<object>> = fc.oneof(
  // Replaces a value.
  fc
    .tuple(pathArbitrary, fc.oneof(fc.constantFrom(...BOUNDARY_VALUES), fc.jsonValue()))
    .map((parameters) => setValue(...parameters)),
  // Removes a key or a record.
  pathArbitrary.map((path) => setValue(path, undefined)),
  // Adds an unknown key beside a value.
  pathArbitrary.map((path) => setValue([...path.slice(0, -1), 'unknownKey'], 'value')),
  // Copies a record or field from another record, which makes duplicate ids and orphan notes.
  pathArbitrary.chain((path) =>
    fc
      .constantFrom(...samplePaths.filter((sourcePath) => sourcePath.at(-1) === path.at(-1)))
      .map((sourcePath) => setValue(path, getValue(sampleValue, sourcePath))),
  ),
);

function createSequenceArbitrary<Value>(mutationArbitrary: fc.Arbitrary<Mutation<Value>>) {
  return fc
    .array(mutationArbitrary, { minLength: 1, maxLength: 2 })
    .map(
      (mutations) => (initialValue: Value) =>
        mutations.reduce((value, mutate) => mutate(value), initialValue),
    );
}

/** The bytes of the schema 1 sample after one or two byte-level or structural mutations. */
export const mutatedFileArbitrary: fc.Arbitrary<Buffer> = fc.oneof(
  createSequenceArbitrary(byteMutationArbitrary).map((mutate) => mutate(SAMPLE_BYTES)),
  createSequenceArbitrary(structuralMutationArbitrary).map((mutate) =>
    Buffer.from(JSON.stringify(mutate(cloneJson(sampleValue)))),
  ),
);

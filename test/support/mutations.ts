import fc, { type Arbitrary } from 'fast-check';

const MAX_EDIT_COUNT = 3;
const MAX_DELETE_COUNT = 12;

const insertionArbitrary = fc.oneof(
  fc.string(),
  fc.string({ unit: 'binary', maxLength: 4 }),
  fc.integer().map(String),
  fc.constantFrom('', ...'09-.:,*"\r\n\0', 'null', 'NaN', 'e999', '9'.repeat(400)),
);

/** Generates copies of one of texts in which a few short ranges are replaced. */
export function mutateText(...texts: string[]): Arbitrary<string> {
  return fc.constantFrom(...texts).chain((text) => {
    const editArbitrary = fc.record({
      index: fc.noBias(fc.nat(text.length)),
      deleteCount: fc.nat(MAX_DELETE_COUNT),
      insertion: insertionArbitrary,
    });
    return fc
      .array(editArbitrary, { minLength: 1, maxLength: MAX_EDIT_COUNT })
      .map((edits) =>
        edits.reduce(
          (result, { index, deleteCount, insertion }) =>
            result.slice(0, index) + insertion + result.slice(index + deleteCount),
          text,
        ),
      );
  });
}

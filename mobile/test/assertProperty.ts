import * as fc from 'fast-check';

/** Runs `check` on generated values of `arbitrary`. The fixed seed makes every run the same. */
export function assertProperty<Value>(
  arbitrary: fc.Arbitrary<Value>,
  check: (value: Value) => void,
): void {
  fc.assert(fc.property(arbitrary, check), { seed: 1, numRuns: 500 });
}

/** Generates any sequence of `fragments`, which reaches a parser's edge cases sooner than random text. */
export function generateText(fragments: string[]): fc.Arbitrary<string> {
  return fc.string({ unit: fc.constantFrom(...fragments) });
}

import fc from 'fast-check';

/** Gives a value of `arbitrary` one time in eight, and otherwise undefined. */
export function makeRare<Value>(
  arbitrary: fc.Arbitrary<Value>,
): fc.Arbitrary<Value | undefined> {
  return fc.oneof({ arbitrary: fc.constant(undefined), weight: 7 }, arbitrary);
}

export const rareFlag = makeRare(fc.constant(true));

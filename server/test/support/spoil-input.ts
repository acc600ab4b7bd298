import fc from 'fast-check';
import * as z from 'zod';

type Shape = z.core.JSONSchema.BaseSchema;

const cursorOf = (position: unknown) => Buffer.from(JSON.stringify(position)).toString('base64url');
const CURSORS = [1, 2, 3, 4].flatMap((length) =>
  ['x', '\0', 1e308, true].map((part) => cursorOf(Array(length).fill(part))),
);
const WRONG_TYPES = [undefined, null, true, 1.5, 'text', [], [null], {}];
const NUMBERS = [-1, 0, 1e-9, 2 ** 15, 2 ** 31, 2 ** 53 - 1, 1e308, -1e308, 'NaN', 'Infinity'];
const TEXTS = [
  '',
  ' ',
  'a\0b',
  '%_\\\'";&|!:*(',
  '__proto__',
  'x'.repeat(5000),
  '00000000-0000-0000-0000-000000000000',
];
const MOMENTS = [
  '2027-02-30',
  '0000-01-01',
  '1900-01-01',
  '2199-12-31',
  '2027-13',
  '2199-12',
  '25:61',
  '2027-02-30T25:00:00Z',
];

/** Copies of the value, each with one part, at any depth, replaced by something that its shape makes awkward. */
function* spoil(shape: Shape, value: unknown, field = ''): Generator<unknown> {
  for (const option of shape.anyOf ?? shape.oneOf ?? shape.allOf ?? []) yield* spoil(option, value, field);
  if (field === 'cursor') yield* CURSORS;
  if (shape.type === 'number' || shape.type === 'integer') yield* [...NUMBERS, shape.minimum, shape.maximum];
  if (shape.type === 'string') {
    yield* [...TEXTS, '語'.repeat(Math.min(shape.maxLength ?? 1, 1500))];
    if (shape.pattern && shape.format !== 'uuid') yield* MOMENTS;
  }
  if (shape.type === 'array' && shape.items) {
    const [first] = Array.isArray(value) ? value : [];
    yield [first, first];
    for (const item of spoil(shape.items as Shape, first)) yield [item];
  }
  for (const [name, inner] of Object.entries(shape.properties ?? {})) {
    const record = Object(value);
    for (const part of [...WRONG_TYPES, ...spoil(inner as Shape, record[name], name)])
      yield { ...record, [name]: part };
  }
}

/** Up to `count` spoiled copies of a good input, in a seeded order. */
export function spoilInput(schemas: z.ZodType[], input: object, count: number) {
  const all = schemas.flatMap((schema) => [
    ...spoil(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }), input),
  ]);
  const length = Math.min(all.length, count);
  return fc.sample(fc.shuffledSubarray(all as object[], { minLength: length, maxLength: length }), {
    seed: 2027,
    numRuns: 1,
  })[0];
}

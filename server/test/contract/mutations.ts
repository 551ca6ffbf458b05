import fc from 'fast-check';
import { RawUrlText, type RequestInput } from './requests.js';

/** The keys that lead to a field, such as ['body', 'address', 'lat']. */
export type FieldPath = string[];

export interface Mutation {
  path: FieldPath;
  /** Undefined removes the field. */
  value: unknown;
}

const WRONG_TYPES = [undefined, null, {}];
const BOUNDARY_TEXTS = [
  '',
  ' ',
  'a\0b',
  '\ud800',
  'constructor',
  '__proto__',
  `%_\\'; --`,
  '가'.repeat(330),
];
const BOUNDARY_NUMBERS = [0, -1, 0.5, 2 ** 31, 2 ** 53 - 1, -1e308, 5e-324];
const BOUNDARY_INSTANTS = [
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59-23:59',
  '2027-02-30T10:00:00+09:00',
];
const BOUNDARY_MONTHS = ['0000-01', '2000-01', '2999-12', '2027-13'];
const UNKNOWN_IDS = [
  '00000000-0000-0000-0000-000000000000',
  '7c9e6679-7425-40de-944b-e07fc1f90ae7',
];
const MALFORMED_ESCAPES = ['%', '%ED%A0%80'].map(text => new RawUrlText(text));
const UUID_PATTERN = /^[0-9a-f-]{36}$/;

function listTextValues(validText: string): unknown[] {
  if (UUID_PATTERN.test(validText)) {
    return [...UNKNOWN_IDS, validText.toUpperCase(), `${validText}\0`, 'a', 1];
  }
  return [
    ...BOUNDARY_TEXTS,
    ...(/^\d{4}-\d\d-\d\dT/.test(validText) ? BOUNDARY_INSTANTS : []),
    ...(/^\d{4}-\d\d$/.test(validText) ? BOUNDARY_MONTHS : []),
    // Keeps the format of a cursor, a mileage or a phone number, with extreme digits.
    ...(/\d/.test(validText)
      ? ['0', '9'.repeat(15)].map(digits => validText.replace(/\d+/g, digits))
      : []),
    1,
  ];
}

function listValuesOfType(validValue: unknown): unknown[] {
  if (typeof validValue === 'string') {
    return listTextValues(validValue);
  }
  if (typeof validValue === 'number') {
    return [...BOUNDARY_NUMBERS, '', 'Infinity'];
  }
  return Array.isArray(validValue)
    ? [[], Array(60).fill(validValue[0]), 'constructor']
    : [[], 'constructor', JSON.parse('{"__proto__":{"id":1},"constructor":1}')];
}

/** An empty or dotted segment makes the URL name another route. */
function isSendable({ path, value }: Mutation): boolean {
  return (
    path[0] !== 'params' || typeof value !== 'string' || !/^\.*$/.test(value)
  );
}

function listFields(value: unknown, path: FieldPath): Mutation[] {
  const entries =
    typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return entries.flatMap(([key, child]) => [
    { path: [...path, key], value: child },
    ...listFields(child, [...path, key]),
  ]);
}

/** Returns every field of `input` at every depth, with its valid value. */
function listInputFields({ params, query, body }: RequestInput): Mutation[] {
  return [
    ...listFields(params, ['params']),
    ...listFields(query, ['query']),
    ...listFields(body, ['body']),
  ];
}

/** Pairs each field of `input` with each boundary value of its type. */
export function listBoundaryMutations(input: RequestInput): Mutation[] {
  return listInputFields(input)
    .flatMap(({ path, value: validValue }) =>
      [
        ...listValuesOfType(validValue),
        ...(path[0] === 'body' ? WRONG_TYPES : MALFORMED_ESCAPES),
        ...(path[0] === 'query' ? [undefined, [validValue, validValue]] : []),
      ].map(value => ({ path, value })),
    )
    .filter(isSendable);
}

/** Generates a random value, or the valid one with random text inserted, for one field of `input`. */
export function createMutationArbitrary(input: RequestInput) {
  const text = fc.string({ unit: 'binary', maxLength: 8 });
  return fc
    .constantFrom(...listInputFields(input))
    .chain(({ path, value }) => {
      const validText = String(value);
      const editedText = fc
        .tuple(fc.nat(validText.length), text)
        .map(
          ([index, insertion]) =>
            validText.slice(0, index) + insertion + validText.slice(index),
        );
      return fc.record({
        path: fc.constant(path),
        value: fc.oneof(
          editedText,
          text,
          fc.maxSafeInteger(),
          fc.double(),
          fc.jsonValue({ maxDepth: 2 }),
        ),
      });
    })
    .filter(isSendable);
}

export function applyMutation(
  input: RequestInput,
  { path, value }: Mutation,
): RequestInput {
  const mutatedInput = structuredClone(input);
  const parent = path
    .slice(0, -1)
    .reduce((object, key) => Reflect.get(object, key), mutatedInput as object);
  Reflect.set(parent, path.at(-1)!, value);
  return mutatedInput;
}

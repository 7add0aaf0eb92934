/**
 * @file Assertions for large tables, seeded properties and rejected input.
 */

import fc from 'fast-check';

const SEED = 2016;
const RUN_COUNT = 250;
const MAX_REPORTED_ROW_COUNT = 20;

/** Asserts that there are `rowCount` rows and that `predicate(row)` is true for each. */
export const expectEveryRow = (rows, {rowCount}, predicate) => {
    const failingRows = rows.filter((row, index) => !predicate(row, index));

    expect(rows.length).toBe(rowCount);
    expect(failingRows.slice(0, MAX_REPORTED_ROW_COUNT)).toEqual([]);
};

/** Takes the arguments of `fc.property`, and runs the property on RUN_COUNT seeded inputs. */
export const assertProperty = (...propertyArguments) =>
    fc.assert(fc.property(...propertyArguments), {seed: SEED, numRuns: RUN_COUNT});

/** Asserts that `parse` throws an InputError with `code` and, if they are given, `params`. */
export const expectInputError = (parse, code, params = expect.any(Object)) =>
    expect(parse).toThrow(expect.objectContaining({name: 'InputError', code, params}));

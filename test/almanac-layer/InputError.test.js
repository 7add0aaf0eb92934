/**
 * @file The error for rejected input, and its conversion to a result object.
 */

import {catchInputError, InputError} from '../../almanac-layer/InputError';

const createThrower = error => () => {
    throw error;
};

test('InputError names its code and params in the message', () => {
    expect(new InputError('nameTooLong', {max: 80}).message).toBe(
        'Invalid input: code=nameTooLong, params={"max":80}',
    );
});

describe('catchInputError', () => {
    test('returns the value of a function that does not throw', () => {
        expect(catchInputError(() => 7)).toEqual({value: 7});
    });

    test('returns a thrown InputError', () => {
        const error = new InputError('dayMissing');

        expect(catchInputError(createThrower(error))).toEqual({error});
    });

    test('rethrows any other error', () => {
        expect(() => catchInputError(createThrower(new TypeError()))).toThrow(TypeError);
    });
});

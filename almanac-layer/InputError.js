/**
 * @file The error for rejected user input, with a code that the interface translates.
 */

export class InputError extends Error {
    constructor(code, params = {}) {
        super(`Invalid input: code=${code}, params=${JSON.stringify(params)}`);
        this.name = 'InputError';
        this.code = code;
        this.params = params;
    }
}

/** Calls `parse` and returns `{value}`, or `{error}` if it throws an InputError. */
export const catchInputError = parse => {
    try {
        return {value: parse()};
    } catch (error) {
        if (error instanceof InputError) {
            return {error};
        }
        throw error;
    }
};

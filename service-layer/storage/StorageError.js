/**
 * @file The error for a failed storage operation, with a code that the interface translates.
 */

export class StorageError extends Error {
    constructor(code, key, cause) {
        super(`Storage operation failed: code=${code}, key=${key}`, {cause});
        this.name = 'StorageError';
        this.code = code;
    }
}

/**
 * @file An in-memory AsyncStorage. Methods named in `failingMethods` reject.
 */

export const createFakeStorage = (initialEntries = {}) => {
    const entries = new Map(Object.entries(initialEntries));
    const failingMethods = new Set();

    const runMethod = async (methodName, operation) => {
        if (failingMethods.has(methodName)) {
            throw new Error(`Simulated storage failure in ${methodName}`);
        }
        return operation();
    };

    return {
        entries,
        failingMethods,
        getAllKeys: () => runMethod('getAllKeys', () => [...entries.keys()]),
        getItem: key => runMethod('getItem', () => entries.get(key) ?? null),
        setItem: (key, value) => runMethod('setItem', () => entries.set(key, value)),
        removeItem: key => runMethod('removeItem', () => entries.delete(key)),
        multiRemove: keys =>
            runMethod('multiRemove', () => keys.forEach(key => entries.delete(key))),
    };
};

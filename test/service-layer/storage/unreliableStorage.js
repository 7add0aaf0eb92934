/**
 * @file A storage wrapper that delays, fails or stops at the calls that a plan names.
 */

const METHOD_NAMES = ['getAllKeys', 'getItem', 'setItem', 'removeItem'];

/** Resolves after `tickCount` microtasks: a deterministic delay that needs no timer. */
export const waitForTicks = async tickCount => {
    for (let tick = 0; tick < tickCount; tick += 1) {
        await Promise.resolve();
    }
};

/**
 * Each call consumes the first of `callPlans`, `{latencyTicks, fault, isApplied}`; without one it
 * succeeds. A `fault` of 'fail' rejects the call. 'stop' simulates a killed process: `stopped`
 * resolves and no call settles again. `isApplied` is whether a faulty call still takes effect.
 */
export const createUnreliableStorage = backingStorage => {
    const storage = {callPlans: [], isStopped: false};
    let resolveStopped;

    storage.stopped = new Promise(resolve => {
        resolveStopped = resolve;
    });

    const callMethod = async (methodName, args) => {
        const {latencyTicks = 0, fault, isApplied} = storage.callPlans.shift() ?? {};

        await waitForTicks(latencyTicks);
        const takesEffect = !storage.isStopped && (!fault || isApplied);
        const result = takesEffect ? await backingStorage[methodName](...args) : undefined;

        if (fault === 'stop') {
            storage.isStopped = true;
            resolveStopped();
        }
        await waitForTicks(latencyTicks);
        if (storage.isStopped) {
            return new Promise(() => {});
        }
        if (fault === 'fail') {
            throw new Error(`Simulated failure in ${methodName}: isApplied=${isApplied}`);
        }
        return result;
    };

    for (const methodName of METHOD_NAMES) {
        storage[methodName] = (...args) => callMethod(methodName, args);
    }
    return storage;
};

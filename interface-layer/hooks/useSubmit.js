/**
 * @file Wraps an asynchronous action: ignores calls while one is pending, and keeps its last
 * error.
 */

import {useRef, useState} from 'react';

const useSubmit = action => {
    const isPendingRef = useRef(false);
    const [error, setError] = useState(null);

    const submit = async () => {
        if (isPendingRef.current) {
            return;
        }
        isPendingRef.current = true;
        setError(null);
        try {
            await action();
        } catch (actionError) {
            setError(actionError);
        } finally {
            isPendingRef.current = false;
        }
    };

    return {submit, error};
};

export default useSubmit;

/**
 * @file Runs a query on the saved readings, and runs it again after every change to them.
 */

import {useEffect, useState} from 'react';
import {useReadings} from '../providers/ReadingsProvider';

/** Returns `{data, error, retry}` for `query(argument)`. Both are undefined until it settles. */
const useReadingQuery = (query, argument) => {
    const {revision} = useReadings();
    const [result, setResult] = useState({});
    const [retryCount, setRetryCount] = useState(0);

    useEffect(() => {
        query(argument).then(
            data => setResult({data}),
            error => setResult({error}),
        );
    }, [query, argument, revision, retryCount]);

    return {...result, retry: () => setRetryCount(count => count + 1)};
};

export default useReadingQuery;

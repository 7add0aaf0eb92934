/**
 * @file The translated message of an `error`, announced to screen readers. Renders nothing without
 * one.
 */

import useAnnouncement from '../hooks/useAnnouncement';
import useErrorFormat from '../hooks/useErrorFormat';
import {COLORS} from '../utils/constants';
import Note from './Note';

const ErrorNote = ({error}) => {
    const formatError = useErrorFormat();
    const message = error ? formatError(error) : null;

    useAnnouncement(message);

    return (
        message && (
            <Note icon="warning" color={COLORS.rose} accessible role="alert">
                {message}
            </Note>
        )
    );
};

export default ErrorNote;

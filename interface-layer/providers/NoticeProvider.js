/**
 * @file Holds the one transient notice that NoticeBar shows, and removes it after a timeout.
 */

import {createContext, useContext, useEffect, useMemo, useState} from 'react';

const CONFIRMATION_DURATION_MS = 7000;
const ERROR_DURATION_MS = 12000;

const NoticeContext = createContext(null);
const NoticeActionsContext = createContext(null);

export const useCurrentNotice = () => useContext(NoticeContext);

export const useNotices = () => useContext(NoticeActionsContext);

/** A notice has `messageKey` or `error`, and optionally `actionKey` and `onAction`. */
const NoticeProvider = ({children}) => {
    const [notice, setNotice] = useState(null);

    const actions = useMemo(
        () => ({
            showNotice: newNotice => setNotice(newNotice),
            updateNotice: buildFromCurrent => setNotice(buildFromCurrent),
            dismissNotice: () => setNotice(null),
        }),
        [],
    );

    useEffect(() => {
        if (!notice) {
            return;
        }
        const timer = setTimeout(
            actions.dismissNotice,
            notice.error ? ERROR_DURATION_MS : CONFIRMATION_DURATION_MS,
        );

        return () => clearTimeout(timer);
    }, [actions, notice]);

    return (
        <NoticeActionsContext value={actions}>
            <NoticeContext value={notice}>{children}</NoticeContext>
        </NoticeActionsContext>
    );
};

export default NoticeProvider;

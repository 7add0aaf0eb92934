/**
 * @file Holds the one transient notice that NoticeBar shows.
 */

import {createContext, useContext, useMemo, useState} from 'react';

const NoticeContext = createContext(null);
const NoticeActionsContext = createContext(null);

export const useCurrentNotice = () => useContext(NoticeContext);

export const useNotices = () => useContext(NoticeActionsContext);

const NoticeProvider = ({children}) => {
    const [notice, setNotice] = useState(null);

    const actions = useMemo(
        () => ({
            /** `content` has `messageKey` or `error`, and optionally `actionKey` and `onAction`. */
            showNotice: content =>
                setNotice(previous => ({...content, id: (previous?.id ?? 0) + 1})),
            dismissNotice: () => setNotice(null),
        }),
        [],
    );

    return (
        <NoticeActionsContext value={actions}>
            <NoticeContext value={notice}>{children}</NoticeContext>
        </NoticeActionsContext>
    );
};

export default NoticeProvider;

/**
 * @file The frame of a tab: a page with the language and profile buttons and the notice bar.
 */

import {useIsFocused, useScrollToTop} from '@react-navigation/native';
import {useRef} from 'react';
import KeyboardSafeScroll from './KeyboardSafeScroll';
import LanguageButton from './LanguageButton';
import NoticeBar from './NoticeBar';
import PageFrame from './PageFrame';
import ProfileButton from './profiles/ProfileButton';

const FocusedNoticeBar = () => useIsFocused() && <NoticeBar />;

/** A new `contentKey` resets the content's state and scroll offset. */
const TabPageFrame = ({title, subtitle, contentKey, isScrollable = true, children}) => {
    const scrollRef = useRef(null);

    useScrollToTop(scrollRef);

    return (
        <PageFrame
            title={title}
            subtitle={subtitle}
            leftButton={<LanguageButton />}
            rightButton={<ProfileButton />}>
            {isScrollable ? (
                <KeyboardSafeScroll key={contentKey} ref={scrollRef}>
                    {children}
                </KeyboardSafeScroll>
            ) : (
                children
            )}
            <FocusedNoticeBar />
        </PageFrame>
    );
};

export default TabPageFrame;

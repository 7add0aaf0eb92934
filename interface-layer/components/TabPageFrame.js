/**
 * @file The frame of a tab: a page with the language and profile buttons and the notice bar.
 */

import {useIsFocused} from '@react-navigation/native';
import KeyboardSafeScroll from './KeyboardSafeScroll';
import LanguageButton from './LanguageButton';
import NoticeBar from './NoticeBar';
import PageFrame from './PageFrame';
import ProfileButton from './profiles/ProfileButton';

const FocusedNoticeBar = () => useIsFocused() && <NoticeBar />;

const TabPageFrame = ({title, subtitle, isScrollable = true, children}) => (
    <PageFrame
        title={title}
        subtitle={subtitle}
        leftButton={<LanguageButton />}
        rightButton={<ProfileButton />}>
        {isScrollable ? <KeyboardSafeScroll>{children}</KeyboardSafeScroll> : children}
        <FocusedNoticeBar />
    </PageFrame>
);

export default TabPageFrame;

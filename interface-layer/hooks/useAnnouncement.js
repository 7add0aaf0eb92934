/**
 * @file Makes VoiceOver and TalkBack speak `message` when it appears or changes.
 */

import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

const useAnnouncement = message => {
    useEffect(() => {
        if (message) {
            AccessibilityInfo.announceForAccessibility(message);
        }
    }, [message]);
};

export default useAnnouncement;

/**
 * @file Shows the current notice as a snackbar at the bottom of its parent.
 */

import {useTranslation} from 'react-i18next';
import {Snackbar} from 'react-native-paper';
import useAnnouncement from '../hooks/useAnnouncement';
import useErrorFormat from '../hooks/useErrorFormat';
import {useReducedMotion} from '../providers/MotionProvider';
import {useCurrentNotice, useNotices} from '../providers/NoticeProvider';
import styles from '../styles/NoticeBarStyles';
import {COLORS, SIZES} from '../utils/constants';
import {PAPER_THEME} from '../utils/paperTheme';
import Row from './Row';
import ScriptText from './ScriptText';
import TextButton from './TextButton';

const NoticeBar = ({bottomInset = 0}) => {
    const {t} = useTranslation();
    const formatError = useErrorFormat();
    const notice = useCurrentNotice();
    const {dismissNotice} = useNotices();
    const isMotionReduced = useReducedMotion();
    const message = notice && (notice.error ? formatError(notice.error) : t(notice.messageKey));

    useAnnouncement(message);

    if (!notice) {
        return null;
    }

    const handleAction = () => {
        dismissNotice();
        notice.onAction?.();
    };

    return (
        <Snackbar
            visible
            duration={Infinity}
            elevation={0}
            theme={{...PAPER_THEME, animation: {scale: isMotionReduced ? 0 : 1}}}
            wrapperStyle={[styles.wrapper, {paddingBottom: bottomInset}]}
            style={styles.bar}
            contentStyle={styles.content}
            onDismiss={dismissNotice}>
            <Row gap={SIZES.gap} justify="space-between">
                <ScriptText variant="caption" color={COLORS.ink}>
                    {message}
                </ScriptText>
                <TextButton
                    label={t(notice.actionKey ?? 'common.ok')}
                    color={COLORS.line}
                    align="center"
                    onPress={handleAction}
                />
            </Row>
        </Snackbar>
    );
};

export default NoticeBar;

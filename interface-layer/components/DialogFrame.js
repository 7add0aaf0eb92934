/**
 * @file The one frame for dialogs: a centred card or a full screen, closed by Android's back
 * button.
 */

import {createContext, useContext, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, Modal, Platform, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useReducedMotion} from '../providers/MotionProvider';
import styles from '../styles/DialogFrameStyles';
import {COLORS, SIZES} from '../utils/constants';
import DialogScroll from './DialogScroll';
import KeyboardSafeScroll from './KeyboardSafeScroll';
import PageFrame from './PageFrame';
import RoundButton from './RoundButton';
import Row from './Row';
import ScriptText from './ScriptText';

/** Lets a nested dialog hide its parent from a browser's screen reader. Phones do so natively. */
const SetParentCoveredContext = createContext(null);

const DialogFrame = ({
    title,
    isFullScreen = false,
    isScrollable = true,
    maxWidth = SIZES.dialogWidth,
    actions,
    onClose,
    children,
}) => {
    const {t} = useTranslation();
    const insets = useSafeAreaInsets();
    const isMotionReduced = useReducedMotion();
    const setIsParentCovered = useContext(SetParentCoveredContext);
    const [isCovered, setIsCovered] = useState(false);

    useEffect(() => {
        setIsParentCovered?.(true);
        return () => setIsParentCovered?.(false);
    }, [setIsParentCovered]);

    const closeButton = (
        <RoundButton label={t('common.close')} icon="close" color={COLORS.soft} onPress={onClose} />
    );

    const renderFullScreen = () => (
        <View style={styles.fullScreen} collapsable={false} onAccessibilityEscape={onClose}>
            <PageFrame title={title} rightButton={closeButton}>
                <KeyboardSafeScroll bottomInset={insets.bottom}>{children}</KeyboardSafeScroll>
            </PageFrame>
        </View>
    );

    const renderCard = () => (
        <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
            <View style={[styles.safeArea, {marginTop: insets.top, marginBottom: insets.bottom}]}>
                <View
                    style={styles.dismissArea}
                    onStartShouldSetResponder={() => true}
                    onResponderRelease={onClose}
                />
                <View style={[styles.card, {maxWidth}]} onAccessibilityEscape={onClose}>
                    <Row justify="space-between" style={styles.header}>
                        <ScriptText variant="heading" role="heading" maxFontSizeMultiplier={1.5}>
                            {title}
                        </ScriptText>
                        {closeButton}
                    </Row>
                    {isScrollable ? <DialogScroll>{children}</DialogScroll> : children}
                    {actions && (
                        <Row wrap style={styles.actions}>
                            {actions}
                        </Row>
                    )}
                </View>
            </View>
        </KeyboardAvoidingView>
    );

    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            animationType={isMotionReduced ? 'none' : 'fade'}
            aria-label={title}
            aria-hidden={Platform.OS === 'web' && isCovered}
            onRequestClose={onClose}>
            <SetParentCoveredContext value={setIsCovered}>
                {isFullScreen ? renderFullScreen() : renderCard()}
            </SetParentCoveredContext>
        </Modal>
    );
};

export default DialogFrame;

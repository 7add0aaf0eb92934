/**
 * @file One side of a pair: a sign's disc with a name and a caption. With `onPress`, it is a
 * button.
 */

import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import styles from '../styles/SignSlotStyles';
import {COLORS} from '../utils/constants';
import PressableArea from './PressableArea';
import ScriptText from './ScriptText';
import SignDisc from './SignDisc';

/** The window width at which the longest sign name fills a slot at the default font scale. */
const REFERENCE_WIDTH = 320;

const SignSlot = ({sign, name, caption, onPress}) => {
    const {t} = useTranslation();
    const {width} = useWindowDimensions();
    const Container = onPress ? PressableArea : View;

    return (
        <Container style={styles.slot} onPress={onPress}>
            <SignDisc sign={sign} size={68} />
            {name && (
                <ScriptText
                    variant="button"
                    align="center"
                    maxFontSizeMultiplier={Math.max(1, width / REFERENCE_WIDTH)}>
                    {name}
                </ScriptText>
            )}
            {Boolean(caption) && (
                <ScriptText
                    variant="footnote"
                    color={COLORS.soft}
                    align="center"
                    maxFontSizeMultiplier={1.4}>
                    {caption}
                </ScriptText>
            )}
            {onPress && (
                <ScriptText variant="button" color={COLORS.gold} maxFontSizeMultiplier={1.4}>
                    {t(sign ? 'common.change' : 'common.choose')}
                </ScriptText>
            )}
        </Container>
    );
};

export default SignSlot;

/**
 * @file A round face above a darker edge, holding an icon or a short text.
 */

import {View} from 'react-native';
import styles from '../styles/RaisedDiscStyles';
import {COLORS, DISC_COLORS} from '../utils/constants';
import LineIcon from './LineIcon';
import ScriptText from './ScriptText';

const RaisedDisc = ({size, colors = DISC_COLORS.gold, icon, text}) => {
    const faceStyle = {
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: colors.face,
    };

    return (
        <View style={[styles.edge, {borderRadius: size / 2, backgroundColor: colors.edge}]}>
            <View style={[styles.face, faceStyle]}>
                {icon ? (
                    <LineIcon name={icon} color={COLORS.ink} size={Math.round(size * 0.56)} />
                ) : (
                    <ScriptText
                        variant={size < 56 ? 'title' : 'display'}
                        color={COLORS.ink}
                        maxFontSizeMultiplier={1}>
                        {text}
                    </ScriptText>
                )}
            </View>
        </View>
    );
};

export default RaisedDisc;

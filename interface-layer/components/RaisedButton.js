/**
 * @file The main button: a face above a darker edge, which sinks while it is pressed.
 */

import {Pressable, View} from 'react-native';
import styles from '../styles/RaisedButtonStyles';
import {COLORS, DISC_COLORS} from '../utils/constants';
import LineIcon from './LineIcon';
import Row from './Row';
import ScriptText from './ScriptText';

const VARIANT_COLORS = {
    primary: {...DISC_COLORS.gold, content: COLORS.ink},
    secondary: {face: COLORS.line, edge: COLORS.cardPressed, content: COLORS.text},
    danger: {...DISC_COLORS.rose, content: COLORS.ink},
};

const RaisedButton = ({label, icon, variant = 'primary', onPress}) => {
    const {face, edge, content} = VARIANT_COLORS[variant];

    return (
        <Pressable role="button" onPress={onPress} style={styles.button}>
            {({pressed}) => (
                <>
                    <View style={[styles.edge, {backgroundColor: edge}]} />
                    <Row
                        justify="center"
                        style={[
                            styles.face,
                            pressed && styles.facePressed,
                            {backgroundColor: face},
                        ]}>
                        {icon && <LineIcon name={icon} color={content} size={20} />}
                        <ScriptText variant="button" color={content} align="center">
                            {label}
                        </ScriptText>
                    </Row>
                </>
            )}
        </Pressable>
    );
};

export default RaisedButton;

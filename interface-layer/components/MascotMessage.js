/**
 * @file The mascot above a title and a message, for the welcome, empty and error states.
 */

import MASCOT_LAYERS from '../assets/art/mascot.json';
import styles from '../styles/MascotMessageStyles';
import {COLORS, SIZES} from '../utils/constants';
import Column from './Column';
import Illustration from './Illustration';
import ScriptText from './ScriptText';

const MascotMessage = ({title, message, size = 112, children}) => (
    <Column gap={SIZES.gap} style={styles.container}>
        <Column align="center" gap={4}>
            <Illustration layers={MASCOT_LAYERS} size={size} />
            <ScriptText variant="title" align="center" role="heading">
                {title}
            </ScriptText>
            <ScriptText color={COLORS.soft} align="center">
                {message}
            </ScriptText>
        </Column>
        {children}
    </Column>
);

export default MascotMessage;

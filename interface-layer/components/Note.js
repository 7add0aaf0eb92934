/**
 * @file A line of secondary information after a small icon.
 */

import {View} from 'react-native';
import styles from '../styles/NoteStyles';
import {COLORS} from '../utils/constants';
import LineIcon from './LineIcon';
import Row from './Row';
import ScriptText from './ScriptText';

const Note = ({icon = 'info', color = COLORS.soft, children, ...viewProps}) => (
    <Row align="flex-start" {...viewProps}>
        <View style={styles.icon}>
            <LineIcon name={icon} color={color} size={16} />
        </View>
        <ScriptText variant="caption" color={color}>
            {children}
        </ScriptText>
    </Row>
);

export default Note;

/**
 * @file A label and its value below a divider. The value wraps to its own line if it is long.
 */

import styles from '../styles/FactRowStyles';
import {COLORS} from '../utils/constants';
import Row from './Row';
import ScriptText from './ScriptText';

const FactRow = ({label, value}) => (
    <Row wrap gap={0} justify="space-between" accessible style={styles.row}>
        <ScriptText variant="caption" color={COLORS.soft} style={styles.label}>
            {label}
        </ScriptText>
        <ScriptText>{value}</ScriptText>
    </Row>
);

export default FactRow;

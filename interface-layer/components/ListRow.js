/**
 * @file A row with a `leading` graphic, a title, an optional subtitle and a `trailing` element.
 */

import styles from '../styles/ListRowStyles';
import {COLORS, SIZES} from '../utils/constants';
import Column from './Column';
import Row from './Row';
import ScriptText from './ScriptText';

const ListRow = ({leading, title, subtitle, trailing}) => (
    <Row gap={SIZES.gap} style={styles.row}>
        {leading}
        <Column fill>
            <ScriptText variant="button">{title}</ScriptText>
            {subtitle && (
                <ScriptText variant="caption" color={COLORS.soft}>
                    {subtitle}
                </ScriptText>
            )}
        </Column>
        {trailing}
    </Row>
);

export default ListRow;

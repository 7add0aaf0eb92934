/**
 * @file A card with an optional heading: an icon, a title and an `aside` on the right.
 */

import {View} from 'react-native';
import styles from '../styles/SectionCardStyles';
import {COLORS} from '../utils/constants';
import LineIcon from './LineIcon';
import Row from './Row';
import ScriptText from './ScriptText';

const SectionCard = ({icon, title, color = COLORS.gold, aside, children}) => (
    <View style={styles.card}>
        {title && (
            <Row wrap justify="space-between">
                <Row>
                    {icon && <LineIcon name={icon} color={color} />}
                    <ScriptText
                        variant="heading"
                        color={color}
                        role="heading"
                        aria-level={2}
                        maxFontSizeMultiplier={1.7}>
                        {title}
                    </ScriptText>
                </Row>
                {aside}
            </Row>
        )}
        {children}
    </View>
);

export default SectionCard;

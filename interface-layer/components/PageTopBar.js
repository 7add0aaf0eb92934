/**
 * @file The top bar: a title between two optional buttons, above the tibeb band.
 */

import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styles from '../styles/PageTopBarStyles';
import {COLORS} from '../utils/constants';
import Column from './Column';
import Row from './Row';
import ScriptText from './ScriptText';
import TibebBand from './TibebBand';

const PageTopBar = ({title, subtitle, leftButton, rightButton}) => {
    const insets = useSafeAreaInsets();

    return (
        <View style={[styles.bar, {paddingTop: insets.top}]}>
            <Row gap={4} style={styles.content}>
                <View style={styles.buttonSlot}>{leftButton}</View>
                <Column fill>
                    <ScriptText
                        variant="title"
                        align="center"
                        role="heading"
                        maxFontSizeMultiplier={1.3}>
                        {title}
                    </ScriptText>
                    {subtitle && (
                        <ScriptText
                            variant="footnote"
                            color={COLORS.soft}
                            align="center"
                            maxFontSizeMultiplier={1.3}>
                            {subtitle}
                        </ScriptText>
                    )}
                </Column>
                <View style={styles.buttonSlot}>{rightButton}</View>
            </Row>
            <TibebBand />
        </View>
    );
};

export default PageTopBar;

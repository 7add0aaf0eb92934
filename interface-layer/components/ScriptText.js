/**
 * @file Text in the app's type scale. It switches to the Ethiopic font if it contains Ge'ez.
 */

import {memo} from 'react';
import {Text} from 'react-native';
import {hasEthiopic} from '../../almanac-layer/text/nameText';
import {ETHIOPIC_STYLES, LATIN_STYLES} from '../styles/ScriptTextStyles';
import {COLORS} from '../utils/constants';

const ScriptText = ({
    variant = 'body',
    color = COLORS.text,
    align,
    style,
    children,
    ...textProps
}) => {
    const isEthiopic = hasEthiopic(String(children));
    const variantStyles = isEthiopic ? ETHIOPIC_STYLES : LATIN_STYLES;

    return (
        <Text
            accessibilityLanguage={isEthiopic ? 'am' : undefined}
            style={[variantStyles[variant], {color, textAlign: align}, style]}
            {...textProps}>
            {children}
        </Text>
    );
};

export default memo(ScriptText);

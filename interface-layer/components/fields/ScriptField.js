/**
 * @file A labelled text field in the Ethiopic font, which also covers Latin, with its error below.
 */

import {useState} from 'react';
import {TextInput} from 'react-native';
import styles from '../../styles/ScriptFieldStyles';
import {COLORS} from '../../utils/constants';
import Column from '../Column';
import ErrorNote from '../ErrorNote';
import ScriptText from '../ScriptText';

const ScriptField = ({label, hint, error, isInvalid = Boolean(error), ...inputProps}) => {
    const [isFocused, setIsFocused] = useState(false);

    return (
        <Column gap={4}>
            <ScriptText variant="caption" color={COLORS.soft} aria-hidden>
                {label}
            </ScriptText>
            <TextInput
                aria-label={label}
                aria-invalid={isInvalid}
                autoCorrect={false}
                autoCapitalize="words"
                keyboardAppearance="dark"
                returnKeyType="done"
                cursorColor={COLORS.gold}
                onFocus={() => setIsFocused(true)}
                onBlur={() => setIsFocused(false)}
                style={[
                    styles.input,
                    isFocused && styles.inputFocused,
                    isInvalid && styles.inputInvalid,
                ]}
                {...inputProps}
            />
            <ErrorNote error={error} />
            {hint && !error && (
                <ScriptText variant="caption" color={COLORS.soft}>
                    {hint}
                </ScriptText>
            )}
        </Column>
    );
};

export default ScriptField;

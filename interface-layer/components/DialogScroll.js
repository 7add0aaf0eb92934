/**
 * @file The scrolling body of a dialog, which keeps the focused field visible as the keyboard
 * opens.
 */

import {useRef} from 'react';
import {Platform, ScrollView, TextInput, View} from 'react-native';
import styles from '../styles/DialogScrollStyles';

/** Leaves room for the field's error below it. */
const FIELD_CLEARANCE = 48;

const DialogScroll = ({children}) => {
    const scrollRef = useRef(null);
    const contentRef = useRef(null);

    const revealFocusedField = ({nativeEvent}) => {
        const viewportHeight = nativeEvent.layout.height;

        TextInput.State.currentlyFocusedInput()?.measureLayout(
            contentRef.current,
            (_x, y, _width, height) =>
                scrollRef.current?.scrollTo({
                    y: Math.max(y + height + FIELD_CLEARANCE - viewportHeight, 0),
                }),
        );
    };

    // Android's scroll view reveals the focused field itself. A bounce would cancel clock drags.
    return (
        <ScrollView
            ref={scrollRef}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
            onLayout={Platform.OS === 'ios' ? revealFocusedField : undefined}>
            <View ref={contentRef} style={styles.content}>
                {children}
            </View>
        </ScrollView>
    );
};

export default DialogScroll;

/**
 * @file A scrolling, centred content column whose focused field stays above the keyboard.
 */

import {ScrollView, View} from 'react-native';
import styles from '../styles/KeyboardSafeScrollStyles';

/** iOS insets the scroll view itself. On Android, the enclosing PageFrame shrinks it. */
const KeyboardSafeScroll = ({ref, bottomInset = 0, isCentered = false, children}) => (
    <ScrollView
        ref={ref}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        contentContainerStyle={[isCentered && styles.centered, {paddingBottom: bottomInset}]}>
        <View style={styles.column}>{children}</View>
    </ScrollView>
);

export default KeyboardSafeScroll;

/**
 * @file A pressable card that calls `onDelete` when it is dragged far enough to either side.
 */

import {useState} from 'react';
import {Animated, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {useReducedMotion} from '../../providers/MotionProvider';
import styles from '../../styles/SwipeToDeleteStyles';
import {COLORS} from '../../utils/constants';
import LineIcon from '../LineIcon';
import PressableArea from '../PressableArea';
import Row from '../Row';

const ACTIVATION_DISTANCE = 12;
const DELETE_DISTANCE = 96;
const RETURN_DURATION_MS = 150;

const SwipeToDelete = ({onPress, onDelete, children}) => {
    const isMotionReduced = useReducedMotion();
    const [translateX] = useState(() => new Animated.Value(0));
    const [isSwiping, setIsSwiping] = useState(false);

    const handleSwipeEnd = async ({translationX}, isCompleted) => {
        if (isCompleted && Math.abs(translationX) >= DELETE_DISTANCE) {
            await onDelete();
        }
        // The card also returns after onDelete, because a failed delete leaves it in the list.
        Animated.timing(translateX, {
            toValue: 0,
            duration: isMotionReduced ? 0 : RETURN_DURATION_MS,
            useNativeDriver: false,
        }).start(() => setIsSwiping(false));
    };

    const swipe = Gesture.Pan()
        .withTestId('swipe-to-delete')
        .runOnJS(true)
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onStart(() => setIsSwiping(true))
        .onUpdate(({translationX}) => translateX.setValue(translationX))
        .onEnd(handleSwipeEnd);

    return (
        <GestureDetector gesture={swipe} touchAction="pan-y">
            <View style={styles.container} collapsable={false}>
                {isSwiping && (
                    <Row justify="space-between" style={styles.background}>
                        <LineIcon name="trash" color={COLORS.ink} />
                        <LineIcon name="trash" color={COLORS.ink} />
                    </Row>
                )}
                <Animated.View style={{transform: [{translateX}]}}>
                    <PressableArea disabled={isSwiping} onPress={onPress} style={styles.card}>
                        {children}
                    </PressableArea>
                </Animated.View>
            </View>
        </GestureDetector>
    );
};

export default SwipeToDelete;

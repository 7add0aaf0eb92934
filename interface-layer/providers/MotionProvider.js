/**
 * @file Provides the system's reduced-motion setting.
 */

import {createContext, useContext, useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';

const ReducedMotionContext = createContext(false);

export const useReducedMotion = () => useContext(ReducedMotionContext);

const MotionProvider = ({children}) => {
    const [isMotionReduced, setIsMotionReduced] = useState(false);

    useEffect(() => {
        const subscription = AccessibilityInfo.addEventListener(
            'reduceMotionChanged',
            setIsMotionReduced,
        );

        AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
        return () => subscription.remove();
    }, []);

    return <ReducedMotionContext value={isMotionReduced}>{children}</ReducedMotionContext>;
};

export default MotionProvider;

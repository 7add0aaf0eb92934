/**
 * @file Provides the current instant and civil date, updated every minute and on return to the
 * app.
 */

import {millisecondsInMinute} from 'date-fns/constants';
import {createContext, useContext, useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {getLocalDate} from '../../service-layer/localTime';

const NowContext = createContext(null);
const TodayContext = createContext(null);
const ForegroundCountContext = createContext(0);

export const useNow = () => useContext(NowContext);

export const useToday = () => useContext(TodayContext);

/** Returns a number that increases each time the app returns to the foreground. */
export const useForegroundCount = () => useContext(ForegroundCountContext);

const ClockProvider = ({clock, children}) => {
    const [now, setNow] = useState(() => clock.now());
    const [foregroundCount, setForegroundCount] = useState(0);

    useEffect(() => {
        const delayMs = millisecondsInMinute - (now.getTime() % millisecondsInMinute);
        const timer = setTimeout(() => setNow(clock.now()), delayMs);

        return () => clearTimeout(timer);
    }, [clock, now]);

    useEffect(() => {
        const subscription = AppState.addEventListener('change', appState => {
            if (appState === 'active') {
                setNow(clock.now());
                setForegroundCount(count => count + 1);
            }
        });

        return () => subscription.remove();
    }, [clock]);

    return (
        <NowContext value={now}>
            <TodayContext value={getLocalDate(now)}>
                <ForegroundCountContext value={foregroundCount}>{children}</ForegroundCountContext>
            </TodayContext>
        </NowContext>
    );
};

export default ClockProvider;

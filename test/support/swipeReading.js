/**
 * @file Simulates a horizontal drag on the last row of the Saved tab.
 */

import {act} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {flushUpdates} from './renderApp';

export const swipeReading = async translationX => {
    const events = [
        {state: State.BEGAN},
        {state: State.ACTIVE, translationX},
        {state: State.END, translationX},
    ];

    await act(async () => fireGestureHandler(getByGestureTestId('swipe-to-delete'), events));
    await flushUpdates(500);
};

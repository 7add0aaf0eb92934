/**
 * @file A rendering error stays inside its tab or its saved reading.
 */

import {screen} from '@testing-library/react-native';
import {getReadingKey} from '../../service-layer/readingService';
import {renderWithSamples} from '../support/renderApp';
import {openTab} from '../support/userActions';

jest.mock('../../almanac-layer/chinese/luck.json', () => ({animals: {}}));

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

test('a crash in one tab leaves the others working', async () => {
    await renderWithSamples();
    await openTab('Chinese');
    expect(screen.getByText('This page ran into a problem')).toBeOnTheScreen();

    await openTab('Numerology');
    expect(screen.getByText('Life Path')).toBeOnTheScreen();
});

test('a reading with an incomplete payload hides no other', async () => {
    const data = {
        id: 'extra',
        kind: 'match',
        label: 'Extra',
        profileId: null,
        lang: 'en',
        payload: {type: 'match'},
        createdAt: '2027-01-08T00:00:00.000Z',
    };

    await renderWithSamples({entries: {[getReadingKey(data)]: JSON.stringify({version: 1, data})}});
    await openTab('Saved');

    expect(screen.getByRole('alert')).toHaveTextContent(/is damaged/);
    expect(screen.getByText('Sagittarius · 7 Jan 2027 Tigist Alemu')).toBeOnTheScreen();
});

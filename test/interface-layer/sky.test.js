/**
 * @file The sky strip and the full sky.
 */

import {screen} from '@testing-library/react-native';
import {getI18n} from '../../interface-layer/locales/i18n';
import {createFakeClock} from '../standIns/fakeClock';
import {createFakeMoonPhaseSource} from '../standIns/fakeMoonPhaseSource';
import {flushUpdates, renderWithSamples} from '../support/renderApp';
import {pressButton} from '../support/userActions';

const renderAt = (instant, mode = 'ok') =>
    renderWithSamples({
        clock: createFakeClock(instant),
        moonPhaseSource: createFakeMoonPhaseSource({mode}),
    });

test('a hosted phase is not marked approximate', async () => {
    await renderAt('2027-06-01T12:00:00Z');

    expect(screen.getByText('Sky now')).toBeOnTheScreen();
    expect(screen.queryByText('approximate')).toBeNull();
});

test.each(['fail', 'badBody'])(
    'the source mode %s gives an approximate phase and no error',
    async mode => {
        await renderAt('2027-06-01T12:00:00Z', mode);

        expect(screen.getByText('approximate')).toBeOnTheScreen();
        expect(screen.queryByRole('alert')).toBeNull();
    },
);

test('Today does not wait for a slow source, and uses its answer when it arrives', async () => {
    await renderAt('2027-06-01T12:00:00Z', 'slow');
    expect(screen.getByText('approximate')).toBeOnTheScreen();

    await flushUpdates(7000);
    expect(screen.queryByText('approximate')).toBeNull();
});

test.each([
    ['America/Los_Angeles', '7 May, 20:22'],
    ['Africa/Addis_Ababa', '8 May, 06:22'],
])('the new moon of 2024-05-08 03:22 UTC shows in %s as %s', async (timeZone, expected) => {
    setTimeZone(timeZone);
    await renderAt('2024-05-05T12:00:00Z');

    expect(screen.getByText(`Next: New moon, ${expected}`)).toBeOnTheScreen();
});

test.each([
    ['2027-01-22T20:00:00Z', 'Full moon', 100],
    ['2027-01-25T12:00:00Z', 'Waning gibbous, after the full moon', 88],
])('at %s the moon is described as "%s", %i%% lit', async (instant, description, percent) => {
    await renderAt(instant);

    expect(screen.getByText(description)).toBeOnTheScreen();
    expect(screen.getByLabelText(`The moon, ${percent}% lit`)).toBeOnTheScreen();
});

test('the strip marks Mars and Jupiter as retrograde on 2027-01-15', async () => {
    await renderAt('2027-01-15T12:00:00Z');

    expect(screen.getByText('Mars · Virgo')).toBeOnTheScreen();
    expect(screen.getAllByLabelText('Retrograde')).toHaveLength(2);
});

describe('the full sky on 2027-01-08', () => {
    beforeEach(async () => {
        await renderWithSamples();
        await pressButton('See the full sky');
    });

    test('gives the guidance for Jupiter in the 9th house from Sagittarius, retrograde', () => {
        const {t} = getI18n('en');

        expect(screen.getByText(t('readings.sky.planets.jupiter.9'))).toBeOnTheScreen();
        expect(screen.getByText(t('readings.sky.retrograde.jupiter'))).toBeOnTheScreen();
    });

    test('lists the station of Mars on its card and in the next 30 days', () => {
        expect(screen.getAllByText('Mars turns retrograde')).toHaveLength(2);
        expect(screen.getAllByText('10 Jan 2027')).toHaveLength(2);
    });

    test('speaks every position on the wheel', () => {
        expect(
            screen.getByLabelText(/^Zodiac wheel: Sun in Capricorn, .*Saturn in Aries$/),
        ).toBeOnTheScreen();
    });
});

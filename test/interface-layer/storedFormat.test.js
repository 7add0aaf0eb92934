/**
 * @file The store written by format version 1 opens whole. Never regenerate its fixture.
 */

import {screen} from '@testing-library/react-native';
import {getI18n} from '../../interface-layer/locales/i18n';
import {buildNumerologyPayload} from '../../interface-layer/utils/readingPayloads';
import {getReadingKey} from '../../service-layer/readingService';
import STORED_ENTRIES from '../fixtures/storeVersion1.json';
import {createFakeMoonPhaseSource} from '../standIns/fakeMoonPhaseSource';
import {createFakeStorage} from '../standIns/fakeStorage';
import {listStoredRecords, renderApp, renderWithSamples} from '../support/renderApp';
import {openTab, pressButton} from '../support/userActions';

/** Returns one text that the snapshot of each payload type must show. */
const STORED_TEXT_GETTERS = {
    forecast: payload => payload.areas[3].text,
    conversion: () => '1 Meskerem 2016',
    traditionalStar: payload => payload.sections[3].text,
    pairing: payload => payload.text,
    numerology: payload => payload.meanings[3].summary,
    match: payload => payload.tips[2],
    chinese: payload => payload.hourText,
};

const readings = listStoredRecords(createFakeStorage(STORED_ENTRIES), 'reading:');

test('the fixture has every payload type', () => {
    expect(new Set(readings.map(({payload}) => payload.type))).toEqual(
        new Set(Object.keys(STORED_TEXT_GETTERS)),
    );
});

test('the settings and all five profiles open', async () => {
    await renderWithSamples();
    await openTab('Settings');

    expect(screen.getAllByRole('button', {name: /^Edit /})).toHaveLength(5);
    expect(screen.getByRole('button', {name: 'Reminder time: 06:45'})).toBeOnTheScreen();
});

test('the sky snapshot serves offline', async () => {
    await renderWithSamples({moonPhaseSource: createFakeMoonPhaseSource({mode: 'fail'})});

    expect(screen.getByText(/^Next: First quarter, 15 Jan/)).toBeOnTheScreen();
    expect(screen.queryByText('approximate')).toBeNull();
});

test.each(readings)('the $payload.type reading in $lang opens', async reading => {
    const key = getReadingKey(reading);

    await renderApp({
        storage: createFakeStorage({settings: STORED_ENTRIES.settings, [key]: STORED_ENTRIES[key]}),
    });
    await openTab('Saved');
    await pressButton(reading.label);

    expect(
        screen.getByText(STORED_TEXT_GETTERS[reading.payload.type](reading.payload)),
    ).toBeOnTheScreen();
});

test('1,000 of the largest Amharic readings fill under half of Android’s 64 MB store', () => {
    const payload = buildNumerologyPayload(getI18n('am').t, {
        name: 'ጯ'.repeat(80),
        birthDate: '2009-11-11',
    });

    expect(1000 * Buffer.byteLength(JSON.stringify({...readings[0], payload}))).toBeLessThan(32e6);
});

/**
 * @file The Playwright `app` fixture: opens the app with a fixed clock and no outside network.
 */

import {expect, test as baseTest} from '@playwright/test';
import {createInstance} from 'i18next';
import am from '../../../interface-layer/locales/am';
import en from '../../../interface-layer/locales/en';
import STORED_ENTRIES from '../../fixtures/storeVersion1.json';

const NOW = '2027-01-15T06:00:00Z';

const createTranslator = lng => {
    const i18n = createInstance();

    i18n.init({
        lng,
        resources: {en: {translation: en}, am: {translation: am}},
        interpolation: {escapeValue: false},
    });
    return i18n.t;
};

/** Returns the fixture store, with five profiles and nine readings, set to `lang`. */
const getSampleEntries = lang => {
    const {version, data} = JSON.parse(STORED_ENTRIES.settings);

    return {...STORED_ENTRIES, settings: JSON.stringify({version, data: {...data, lang}})};
};

/** Returns actions that find controls by role and by the translation of a key. */
const createDriver = (page, lang) => {
    const t = createTranslator(lang);

    // The last match is the one in the topmost dialog.
    const getControl = (role, key, params) =>
        page.getByRole(role, {name: t(key, params), exact: true}).last();
    const getControlContaining = (role, key) => page.getByRole(role, {name: t(key)}).last();
    const fillField = (key, text) => getControl('textbox', key).fill(text);

    return {
        page,
        t,
        getControl,
        getControlContaining,
        fillField,
        getText: text => page.getByText(text, {exact: true}).filter({visible: true}),
        pressButton: (key, params) => getControl('button', key, params).click(),
        selectOption: key => getControl('radio', key).click(),
        selectSign: sign => getControlContaining('radio', `signs.${sign}`).click(),
        openTab: name =>
            getControl('tab', `tabs.${name}`)
                .or(getControl('tab', `tabs.${name}Short`))
                .click(),

        enterDate: async (calendar, day, month, year) => {
            await fillField('date.day', String(day));
            await page
                .getByRole('button', {name: t('common.field', {label: t('date.month'), value: ''})})
                .last()
                .click();
            await getControl('radio', `months.${calendar}.${month}`).click();
            await fillField('date.year', String(year));
        },

        launch: async ({url = '/', hasSamples = true} = {}) => {
            await page.addInitScript(
                entries => {
                    if (!sessionStorage.getItem('isSeeded')) {
                        Object.entries(entries).forEach(([key, value]) =>
                            localStorage.setItem(key, value),
                        );
                        sessionStorage.setItem('isSeeded', 'true');
                    }
                },
                hasSamples ? getSampleEntries(lang) : {},
            );
            await page.goto(url);
            await page.getByRole('heading').first().waitFor();
        },
    };
};

export const test = baseTest.extend({
    app: async ({page, locale}, provideFixture) => {
        const outsideRequests = [];
        const errors = [];

        await page.route(
            url => url.hostname !== '127.0.0.1',
            route => {
                outsideRequests.push(route.request());
                return route.abort('internetdisconnected');
            },
        );
        page.on('pageerror', error => errors.push(error.message));
        page.on('console', message => {
            if (
                message.type() === 'error' &&
                !message.text().includes('ERR_INTERNET_DISCONNECTED')
            ) {
                errors.push(message.text());
            }
        });
        await page.clock.setSystemTime(NOW);

        await provideFixture({...createDriver(page, locale.slice(0, 2)), outsideRequests});
        expect(errors).toEqual([]);
    },
});

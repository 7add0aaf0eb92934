/**
 * @file The calendar and the clock of react-native-paper-dates, which need real layout.
 */

import {expect} from '@playwright/test';
import {test} from './support/fixtures';
import {SCREEN_STATES} from './support/screenStates';

const pickYear = async (app, year) => {
    await SCREEN_STATES['gregorian-picker'](app);
    await app.page.getByRole('button', {name: 'January 2027'}).click();
    await app.page.getByRole('button', {name: year, exact: true}).click();
};

/** The clock reads pointer coordinates, and its numbers take no events themselves. */
const tapClockNumber = async (page, text) => {
    const {x, y, width, height} = await page
        .getByRole('dialog')
        .getByText(text, {exact: true})
        .last()
        .boundingBox();

    await page.mouse.click(x + width / 2, y + height / 2);
};

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Kiritimati']) {
    test.describe(timezoneId, () => {
        test.use({timezoneId});

        test('the calendar picks a day in another year', async ({app, page}) => {
            await pickYear(app, '2028');
            await page.getByRole('button', {name: '7', exact: true}).click();

            await expect(app.getText('28 Tahsas 2020')).toBeVisible();
        });
    });
}

test('the clock sets 19:30', async ({app, page}) => {
    await SCREEN_STATES['time-clock'](app);
    await tapClockNumber(page, '19');
    await expect(async () => {
        await tapClockNumber(page, '30');
        await expect(app.getText('Ethiopian clock: 1:30 in the evening')).toBeVisible({
            timeout: 500,
        });
    }).toPass();
    await app.pressButton('common.ok');

    await expect(app.getControlContaining('button', 'profile.birthTime')).toHaveText('19:30');
});

test('a typed hour past 23 is refused', async ({app}) => {
    await SCREEN_STATES['time-typing'](app);
    await app.fillField('time.hour', '67');
    await app.pressButton('common.ok');

    await expect(app.getText('Enter an hour from 0 to 23.')).toBeVisible();
});

test('the clock sets midnight as hour 00', async ({app, page}) => {
    await SCREEN_STATES['time-clock'](app);
    await tapClockNumber(page, '00');
    await app.pressButton('common.ok');

    await expect(app.getControlContaining('button', 'profile.birthTime')).toHaveText('00:00');
});

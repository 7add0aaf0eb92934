/**
 * @file The twelve acceptance checks in Chromium. All but check 11 use the production build.
 */

import {expect} from '@playwright/test';
import {test} from './support/fixtures';
import {SCREEN_STATES} from './support/screenStates';

const calculateNumerology = async (app, name) => {
    await SCREEN_STATES['numerology-empty'](app);
    await app.fillField('numerology.name', name);
    await app.enterDate('gregorian', 29, 11, 1992);
};

const matchLeoWithSagittarius = async app => {
    await SCREEN_STATES['match-empty'](app);
    await app.getControlContaining('button', 'match.personA').click();
    await app.selectSign('leo');
    await app.getControlContaining('button', 'match.personB').click();
    await app.selectSign('sagittarius');
};

const swipeLeftByTouch = async locator => {
    const page = locator.page();
    const devTools = await page.context().newCDPSession(page);
    const {y} = await locator.boundingBox();
    const sendTouch = (type, touchPoints) =>
        devTools.send('Input.dispatchTouchEvent', {type, touchPoints});

    await sendTouch('touchStart', [{x: 300, y}]);
    for (let x = 280; x >= 100; x -= 20) {
        await sendTouch('touchMove', [{x, y}]);
    }
    await sendTouch('touchEnd', []);
};

test('1. onboarding leads to Aries with three names and four areas', async ({app, page}) => {
    await SCREEN_STATES['onboarding-profile'](app);
    await app.fillField('profile.name', 'Lena Moor');
    await app.enterDate('gregorian', 5, 4, 1990);
    await app.pressButton('onboarding.finish');

    await expect(app.getText('Aries')).toBeVisible();
    await expect(app.getText('ኤሪስ · ሐመል እሳት')).toBeVisible();
    await expect(page.getByTestId('area-text')).toHaveCount(4);
});

test('2. 2023-09-12 converts to 1 Meskerem 2016', async ({app}) => {
    await SCREEN_STATES.converter(app);

    await expect(app.getText('1 Meskerem 2016')).toBeVisible();
});

test('3. 6 Pagume is refused in 2014 and is 2023-09-11 in 2015', async ({app, page}) => {
    await SCREEN_STATES.converter(app);
    await app.pressButton('converter.swap');
    await app.enterDate('ethiopian', 6, 13, 2014);
    await expect(page.getByRole('alert')).toContainText('Pagume 2014 has 5 days');

    await app.fillField('date.year', '2015');
    await expect(app.getText('2023-09-11')).toBeVisible();
});

test('4. 1992-11-29 has Life Path 7 without a badge', async ({app, page}) => {
    await calculateNumerology(app, 'Lena');

    await expect(page.getByTestId('number-lifePath')).toHaveText(/^7Life Path/);
    await expect(page.getByTestId('number-lifePath')).not.toContainText('Master number');
});

test('5. ANA has Soul Urge 2 and Expression 7', async ({app, page}) => {
    await calculateNumerology(app, 'ANA');

    await expect(page.getByTestId(/number-(expression|soulUrge)/)).toHaveText([/^7E/, /^2S/]);
});

for (const name of ['ሰላም', 'selam']) {
    test(`6. ${name} is read as selam, with Expression 5 and Soul Urge 6`, async ({app, page}) => {
        await calculateNumerology(app, name);
        await expect(page.getByTestId(/number-(expression|soulUrge)/)).toHaveText([/^5E/, /^6S/]);

        await app.pressButton('numerology.details');
        await expect(app.getText('selam').last()).toBeVisible();
    });
}

test('7. Leo and Sagittarius are Fire–Fire, with a ring and four bars', async ({app, page}) => {
    await matchLeoWithSagittarius(app);

    await expect(app.getText('Fire–Fire')).toBeVisible();
    await expect(page.getByRole('img', {name: 'Overall: 86 of 100'})).toBeVisible();
    await expect(page.getByRole('img', {name: 'of 100'})).toHaveCount(5);
});

test('8. 2000-01-20 is a yin Earth Rabbit', async ({app}) => {
    await SCREEN_STATES['chinese-empty'](app);
    await app.enterDate('gregorian', 20, 1, 2000);

    await expect(app.getText(/^(Rabbit|Earth|Yin)$/)).toHaveText(['Rabbit', 'Earth', 'Yin']);
});

test('9. offline with an empty cache, Today loads and the phase is approximate', async ({
    app,
    page,
}) => {
    await SCREEN_STATES['today-empty'](app);
    await page.context().setOffline(true);
    await app.selectSign('leo');

    await expect(page.getByTestId('area-text')).toHaveCount(4);
    await expect(app.getText('approximate')).toBeVisible();
});

test('10. switching to Amharic changes the tabs and the forecast', async ({app, page}) => {
    await SCREEN_STATES.settings(app);
    await page.getByRole('radio', {name: 'አማርኛ'}).click();
    await page.getByRole('tab', {name: 'ዛሬ'}).click();

    await expect(page.getByRole('tab')).toHaveText([
        'ዛሬ',
        'ኢትዮጵያ',
        'ቁጥር',
        'ተዛምዶ',
        'ቻይና',
        'የተቀመጡ',
        'ቅንብሮች',
    ]);
    await expect(page.getByTestId('area-text')).toHaveText(Array(4).fill(/^[^a-z]+።/));
});

test('11. a denied permission leaves the reminder off and explains why', async ({app, page}) => {
    await SCREEN_STATES['reminder-denied'](app);

    await expect(page.getByRole('alert')).toContainText('not allowed to send notifications');
    await expect(page.getByRole('switch')).not.toBeChecked();
});

test('12. a saved match is listed, and a touch swipe deletes it', async ({app}) => {
    await matchLeoWithSagittarius(app);
    await app.pressButton('saved.saveReading');
    await app.openTab('saved');
    await swipeLeftByTouch(app.getText('Leo + Sagittarius'));

    await expect(app.getText('Nothing saved yet')).toBeVisible();
});

/**
 * @file The differences between the production and development builds.
 */

import {expect} from '@playwright/test';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {test} from './support/fixtures';
import {DEVELOPMENT_URL, SCREEN_STATES} from './support/screenStates';

const DEVELOPMENT_MARKERS = ['Simulated network failure', 'pendingReminders', 'Tigist Alemu'];

const findMarkers = outputDirectory => {
    const source = readdirSync(outputDirectory, {recursive: true})
        .filter(fileName => fileName.endsWith('.js'))
        .map(fileName => readFileSync(path.join(outputDirectory, fileName), 'utf8'))
        .join();

    return DEVELOPMENT_MARKERS.filter(marker => source.includes(marker));
};

test('only the development bundle contains fakes and samples', () => {
    expect(findMarkers('dev/dist')).toEqual(DEVELOPMENT_MARKERS);
    expect(findMarkers('dist/web')).toEqual([]);
});

test('the production build sends one bodiless request, to the moon service', async ({app}) => {
    await SCREEN_STATES.sky(app);

    await expect
        .poll(() =>
            app.outsideRequests.map(request => [new URL(request.url()).host, request.postData()]),
        )
        .toEqual([['aa.usno.navy.mil', null]]);
});

test('the production build says that reminders need the phone app', async ({app, page}) => {
    await SCREEN_STATES.settings(app);

    await expect(page.getByText('Reminders need the phone app')).toBeVisible();
});

test('the development build starts at onboarding', async ({app}) => {
    await app.launch({url: DEVELOPMENT_URL, hasSamples: false});

    await expect(app.getText('Welcome to Kokebe')).toBeVisible();
});

test('the development build loads samples on request and uses no network', async ({app}) => {
    await app.launch({url: `${DEVELOPMENT_URL}?samples`, hasSamples: false});

    await expect(app.getText('Sky now')).toBeVisible();
    await expect(app.getText('approximate')).toBeHidden();
    expect(app.outsideRequests).toEqual([]);
});

/**
 * @file Every screen and dialog: no WCAG violation, cut text, small target or unexpected request.
 */

import AxeBuilder from '@axe-core/playwright';
import {expect} from '@playwright/test';
import {test} from './support/fixtures';
import {findCutWords, findSmallTargets, scaleText} from './support/layoutChecks';
import {SCREEN_STATES} from './support/screenStates';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const MOON_REQUEST = 'GET https://aa.usno.navy.mil/api/moon/phases/date?nump=6&date=2027-01-15';

const findViolations = async page => {
    const {violations} = await new AxeBuilder({page}).withTags(WCAG_TAGS).setLegacyMode().analyze();

    return violations.flatMap(({id, nodes}) => nodes.map(({html}) => `${id}: ${html}`));
};

const auditScreen = async ({page, outsideRequests}) => {
    const findings = {
        violations: await findViolations(page),
        smallTargets: await findSmallTargets(page),
        cutWords: await findCutWords(page),
    };

    await scaleText(page, 2);
    return {
        ...findings,
        cutWordsAtDoubleSize: await findCutWords(page),
        unexpectedRequests: outsideRequests
            .map(request => `${request.method()} ${request.url()}`)
            .filter(request => request !== MOON_REQUEST),
    };
};

for (const locale of ['en', 'am']) {
    test.describe(`${locale} at 320 px`, () => {
        test.use({locale, viewport: {width: 320, height: 568}});

        for (const [name, reachState] of Object.entries(SCREEN_STATES)) {
            test(`${name} passes the audit`, async ({app}) => {
                await reachState(app);

                expect(await auditScreen(app)).toEqual({
                    violations: [],
                    smallTargets: [],
                    cutWords: [],
                    cutWordsAtDoubleSize: [],
                    unexpectedRequests: [],
                });
            });
        }
    });
}

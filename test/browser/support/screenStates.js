/**
 * @file Every screen and dialog of the app, each as a function that reaches it from a new launch.
 */

import PORTS from './ports.json';

export const DEVELOPMENT_URL = `http://127.0.0.1:${PORTS.DEVELOPMENT_PORT}/`;

const openProfileStep = async app => {
    await app.launch({hasSamples: false});
    await app.pressButton('common.continue');
};

/** Returns a state that opens `tab` with the sample data and then runs `steps` in order. */
const defineState =
    (tab, ...steps) =>
    async app => {
        await app.launch();
        await app.openTab(tab);
        for (const runStep of steps) {
            await runStep(app);
        }
    };

const defineEmptyState = tab => async app => {
    await openProfileStep(app);
    await app.pressButton('onboarding.skip');
    await app.openTab(tab);
};

const pressButton = (key, params) => app => app.pressButton(key, params);
const pressCard = key => app => app.getControlContaining('button', key).click();
const selectOption = key => app => app.selectOption(key);
const selectSign = sign => app => app.selectSign(sign);
const fillField = (key, text) => app => app.fillField(key, text);

const SAMPLE_PROFILE = {name: 'Tigist Alemu'};

export const SCREEN_STATES = {
    'onboarding-language': app => app.launch({hasSamples: false}),
    'onboarding-profile': openProfileStep,
    'onboarding-errors': async app => {
        await openProfileStep(app);
        await app.selectOption('calendars.ethiopian');
        await app.enterDate('ethiopian', 6, 13, 2014);
        await app.pressButton('onboarding.finish');
    },
    'today-empty': defineEmptyState('today'),
    today: defineState('today'),
    'today-browsing': defineState(
        'today',
        pressButton('common.changeSign'),
        selectSign('capricorn'),
        selectOption('spans.year'),
        pressButton('today.next.year'),
    ),
    'sign-picker': defineState('today', pressButton('common.changeSign')),
    sky: defineState('today', pressCard('sky.open')),
    'profile-switcher': defineState('today', pressButton('profile.switchFrom', SAMPLE_PROFILE)),
    converter: defineState('ethiopian', app => app.enterDate('gregorian', 12, 9, 2023)),
    'converter-reverse': defineState(
        'ethiopian',
        pressButton('converter.swap'),
        pressButton('saved.saveReading'),
    ),
    'gregorian-picker': defineState('ethiopian', pressButton('date.pick')),
    'ethiopian-picker': defineState(
        'ethiopian',
        pressButton('converter.swap'),
        pressButton('date.pick'),
    ),
    'month-picker': defineState('ethiopian', pressCard('months.gregorian.1')),
    month: defineState('ethiopian', selectOption('ethiopian.sections.month')),
    'month-jump': defineState(
        'ethiopian',
        selectOption('ethiopian.sections.month'),
        pressCard('months.ethiopian.5'),
    ),
    'birth-star': defineState('ethiopian', selectOption('ethiopian.sections.star')),
    'name-star': defineState(
        'ethiopian',
        selectOption('ethiopian.sections.star'),
        selectOption('star.methods.name'),
        fillField('star.motherName', 'አልማዝ'),
    ),
    'pairing-empty': defineState('ethiopian', selectOption('ethiopian.sections.pairing')),
    'star-picker': defineState(
        'ethiopian',
        selectOption('ethiopian.sections.pairing'),
        pressCard('pairing.signB'),
    ),
    pairing: defineState(
        'ethiopian',
        selectOption('ethiopian.sections.pairing'),
        pressCard('pairing.signB'),
        selectSign('virgo'),
    ),
    'numerology-empty': defineEmptyState('numerology'),
    numerology: defineState('numerology', pressCard('numerology.readMore')),
    'numerology-warning': defineState('numerology', fillField('numerology.name', 'ፍቅር 7')),
    'numerology-details': defineState(
        'numerology',
        pressButton('numerology.useName', {name: 'ትዕግስት ዓለሙ'}),
        pressButton('numerology.details'),
    ),
    'match-empty': defineEmptyState('match'),
    'person-sign': defineState('match', pressCard('match.personB')),
    'person-date': defineState(
        'match',
        pressCard('match.personB'),
        selectOption('match.sources.date'),
    ),
    'person-profile': defineState(
        'match',
        pressCard('match.personB'),
        selectOption('match.sources.profile'),
    ),
    match: defineState('match', pressCard('match.personB'), selectSign('capricorn')),
    'chinese-empty': defineEmptyState('chinese'),
    chinese: defineState('chinese'),
    'saved-empty': defineEmptyState('saved'),
    saved: defineState('saved'),
    'saved-forecast': defineState('saved', pressCard('kinds.horoscope')),
    'saved-chinese': defineState('saved', pressCard('animals.horse')),
    'saved-rename': defineState('saved', pressCard('kinds.horoscope'), pressButton('saved.rename')),
    settings: defineState('settings'),
    'reminder-denied': async app => {
        await app.launch({url: `${DEVELOPMENT_URL}?permission=denied`});
        await app.openTab('settings');
        await app.getControl('switch', 'reminder.toggle').click();
    },
    'profile-form': defineState('settings', pressButton('profile.editNamed', SAMPLE_PROFILE)),
    'profile-discard': defineState(
        'settings',
        pressButton('profile.add'),
        fillField('profile.name', 'Abel'),
        pressButton('common.close'),
    ),
    'profile-delete': defineState(
        'settings',
        pressButton('profile.editNamed', SAMPLE_PROFILE),
        pressButton('profile.delete'),
    ),
    'time-clock': defineState(
        'settings',
        pressButton('profile.add'),
        pressCard('profile.birthTime'),
    ),
    'time-typing': defineState(
        'settings',
        pressButton('profile.add'),
        pressCard('profile.birthTime'),
        pressButton('time.useKeyboard'),
    ),
    about: defineState('settings', pressButton('about.title')),
    'delete-all': defineState('settings', pressButton('privacy.deleteAll')),
};

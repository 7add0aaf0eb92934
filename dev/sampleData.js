/**
 * @file Stores five sample profiles and one saved reading of each type, through the real services.
 */

import {createDateInput} from '../almanac-layer/calendar/dateInput';
import {getI18n} from '../interface-layer/locales/i18n';
import {
    buildChinesePayload,
    buildConversionPayload,
    buildForecastPayload,
    buildMatchPayload,
    buildNameStarPayload,
    buildNumerologyPayload,
    buildPairingPayload,
    buildTraditionalStarPayload,
} from '../interface-layer/utils/readingPayloads';
import {formatDefaultLabel} from '../interface-layer/utils/readingText';
import {openAppData} from '../service-layer/appData';
import {getLocalDate} from '../service-layer/localTime';
import {LANGUAGES} from '../service-layer/storage/recordSchemas';

const SAMPLE_PROFILES = [
    {name: 'Tigist Alemu', secondName: 'ትዕግስት ዓለሙ', birthDate: '1988-11-29', birthTime: '06:30'},
    {name: 'ዳዊት በቀለ', secondName: 'Dawit Bekele', birthDate: '1985-08-02', birthTime: null},
    {name: 'Hana Dawit', secondName: 'ሐና ዳዊት', birthDate: '2009-12-08', birthTime: '23:15'},
    {name: 'Noah Dawit', secondName: '', birthDate: '2015-01-25', birthTime: null},
    {name: 'አልማዝ ተስፋዬ', secondName: '', birthDate: '1959-09-11', birthTime: null},
];

const PAYLOAD_BUILDERS = [
    () => buildConversionPayload({date: '2023-09-12', sourceCalendar: 'gregorian'}),
    t => buildNameStarPayload(t, {name: 'ሰላም', motherName: 'አልማዝ'}),
    t => buildTraditionalStarPayload(t, {sign: 'virgo'}),
    t => buildPairingPayload(t, {signA: 'taurus', signB: 'pisces'}),
    t => buildChinesePayload(t, {birthDate: '2015-01-25', birthTime: '06:30'}),
    t => buildNumerologyPayload(t, {name: 'ሐና ዳዊት', birthDate: '2009-12-08'}),
    t =>
        buildMatchPayload(t, {
            personA: {sign: 'sagittarius', label: 'Tigist', birthDate: '1988-11-29'},
            personB: {sign: 'leo', label: 'Dawit', birthDate: null},
        }),
    t => buildForecastPayload(t, {sign: 'leo', span: 'week', date: '2027-01-01'}),
    t => buildForecastPayload(t, {sign: 'sagittarius', span: 'day', date: '2027-01-07'}),
];

/** Does nothing if a profile exists, so that a reload adds no duplicates. */
export const storeSampleData = async services => {
    const {initialState, preferenceService, profileService, readingService} =
        await openAppData(services);

    if (initialState.profiles.length > 0) {
        return;
    }
    const [{id: profileId}] = await Promise.all(
        SAMPLE_PROFILES.map(sample =>
            profileService.createProfile({
                ...sample,
                birthDate: createDateInput('gregorian', sample.birthDate),
            }),
        ),
    );

    for (const [index, buildPayload] of PAYLOAD_BUILDERS.entries()) {
        const i18n = getI18n(LANGUAGES[index % LANGUAGES.length]);
        const payload = buildPayload(i18n.t);
        const label = formatDefaultLabel(
            i18n.language,
            payload,
            getLocalDate(services.clock.now()),
        );

        await readingService.saveReading({label, profileId, lang: i18n.language, payload});
    }
    await preferenceService.updateSettings({hasOnboarded: true, activeProfileId: profileId});
};

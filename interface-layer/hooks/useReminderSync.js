/**
 * @file Rebuilds the reminders on opening the app and when the language, sign, time or zone
 * changes.
 */

import {useEffect} from 'react';
import {getI18n} from '../locales/i18n';
import {useAppData} from '../providers/AppDataProvider';
import {useForegroundCount, useNow} from '../providers/ClockProvider';
import {useNotices} from '../providers/NoticeProvider';
import {useLanguage, usePreferenceActions, useSettings} from '../providers/PreferencesProvider';
import {useProfiles} from '../providers/ProfilesProvider';
import {buildReminderContent} from '../utils/reminderContent';

const useReminderSync = () => {
    const {reminderService} = useAppData();
    const {showNotice} = useNotices();
    const {ownSign} = useProfiles();
    const settings = useSettings();
    const language = useLanguage();
    const {updateSettings} = usePreferenceActions();
    const {t} = getI18n(language);
    const {reminderOn, reminderTime, notifPermission} = settings;
    const foregroundCount = useForegroundCount();
    const utcOffsetMinutes = useNow().getTimezoneOffset();

    useEffect(() => {
        const update = reminderOn
            ? reminderService.scheduleReminders({
                  time: reminderTime,
                  channelName: t('reminder.title'),
                  buildContent: (date, isLast) =>
                      buildReminderContent(t, {sign: ownSign, date, isLast}),
              })
            : reminderService.cancelReminders();

        update.catch(() => showNotice({messageKey: 'errors.reminderFailed'}));
    }, [
        reminderOn,
        reminderTime,
        ownSign,
        t,
        utcOffsetMinutes,
        foregroundCount,
        reminderService,
        showNotice,
    ]);

    useEffect(() => {
        const syncPermission = async () => {
            const isGranted = await reminderService.hasPermission();

            if (reminderOn && !isGranted) {
                showNotice({messageKey: 'reminder.withdrawn'});
                await updateSettings({reminderOn: false, notifPermission: 'denied'});
            } else if (notifPermission === 'denied' && isGranted) {
                await updateSettings({notifPermission: 'granted'});
            }
        };

        if (reminderOn || notifPermission === 'denied') {
            syncPermission().catch(() => showNotice({messageKey: 'errors.reminderFailed'}));
        }
    }, [reminderOn, notifPermission, foregroundCount, reminderService, showNotice, updateSettings]);
};

export default useReminderSync;

/**
 * @file The first launch: a language, then a profile that can be skipped.
 */

import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler, Platform} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import KeyboardSafeScroll from '../components/KeyboardSafeScroll';
import NoticeBar from '../components/NoticeBar';
import LanguageStep from '../components/onboarding/LanguageStep';
import ProfileStep from '../components/onboarding/ProfileStep';
import PageFrame from '../components/PageFrame';
import RoundButton from '../components/RoundButton';
import useProfileForm from '../hooks/useProfileForm';
import {usePreferenceActions} from '../providers/PreferencesProvider';
import {useProfiles} from '../providers/ProfilesProvider';

const OnboardingPage = () => {
    const {t, i18n} = useTranslation();
    const insets = useSafeAreaInsets();
    const {updateSettings} = usePreferenceActions();
    const {activeProfile} = useProfiles();
    const [isProfileStep, setIsProfileStep] = useState(false);

    const finishOnboarding = profile =>
        updateSettings({
            hasOnboarded: true,
            lang: i18n.language,
            activeProfileId: profile?.id ?? null,
        });

    // activeProfile exists here only if an earlier attempt stored it but not the settings.
    const form = useProfileForm(activeProfile, finishOnboarding);

    useEffect(() => {
        if (Platform.OS !== 'android' || !isProfileStep) {
            return;
        }
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            setIsProfileStep(false);
            return true;
        });

        return () => subscription.remove();
    }, [isProfileStep]);

    return (
        <PageFrame
            title={t('app.name')}
            leftButton={
                isProfileStep && (
                    <RoundButton
                        label={t('common.back')}
                        icon="arrowLeft"
                        onPress={() => setIsProfileStep(false)}
                    />
                )
            }>
            <KeyboardSafeScroll
                key={String(isProfileStep)}
                isCentered={!isProfileStep}
                bottomInset={insets.bottom}>
                {isProfileStep ? (
                    <ProfileStep form={form} onSkip={() => finishOnboarding(null)} />
                ) : (
                    <LanguageStep onContinue={() => setIsProfileStep(true)} />
                )}
            </KeyboardSafeScroll>
            <NoticeBar bottomInset={insets.bottom} />
        </PageFrame>
    );
};

export default OnboardingPage;

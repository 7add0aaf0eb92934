/**
 * @file The tab bar: a gold disc behind the active icon, and tab widths that follow the labels.
 */

import {Platform, Pressable, useWindowDimensions, View} from 'react-native';
import LineIcon from '../components/LineIcon';
import ScriptText from '../components/ScriptText';
import {getI18n} from '../locales/i18n';
import {useLanguage} from '../providers/PreferencesProvider';
import styles from '../styles/TabBarStyles';
import {COLORS} from '../utils/constants';

const TAB_ICONS = {
    today: 'star',
    ethiopian: 'calendar',
    numerology: 'hash',
    match: 'heart',
    chinese: 'yinYang',
    saved: 'bookmark',
    settings: 'sliders',
};

/** VoiceOver has no trait for the tab role. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** The window width at which all seven full labels fit at the default font scale. */
const FULL_LABELS_WIDTH = 360;

const TabBar = ({state, navigation, insets}) => {
    const {t} = getI18n(useLanguage());
    const {width} = useWindowDimensions();

    const renderTab = ({key, name, params}, index) => {
        const isActive = index === state.index;
        const isShortened = name === 'numerology' && width < FULL_LABELS_WIDTH;
        const label = t(isShortened ? 'tabs.numerologyShort' : `tabs.${name}`);

        const handlePress = () => {
            navigation.emit({type: 'tabPress', target: key, canPreventDefault: true});
            navigation.navigate(name, params);
        };

        return (
            <Pressable
                key={key}
                role={TAB_ROLE}
                aria-selected={isActive}
                accessibilityShowsLargeContentViewer
                accessibilityLargeContentTitle={label}
                onPress={handlePress}
                style={({pressed}) => [styles.tab, pressed && styles.tabPressed]}>
                <View style={[styles.disc, isActive && styles.discActive]}>
                    <LineIcon
                        name={TAB_ICONS[name]}
                        color={isActive ? COLORS.ink : COLORS.soft}
                        size={20}
                    />
                </View>
                <ScriptText
                    variant="tabLabel"
                    color={isActive ? COLORS.gold : COLORS.soft}
                    maxFontSizeMultiplier={Math.max(1, width / FULL_LABELS_WIDTH)}>
                    {label}
                </ScriptText>
            </Pressable>
        );
    };

    return (
        <View style={[styles.bar, {paddingBottom: insets.bottom}]}>
            <View role="tablist" testID="tab-bar" style={styles.tabs}>
                {state.routes.map(renderTab)}
            </View>
        </View>
    );
};

export default TabBar;

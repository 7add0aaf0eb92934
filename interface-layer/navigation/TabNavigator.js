/**
 * @file The seven tabs, each loaded when it is first opened.
 */

import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {DarkTheme, NavigationContainer, useNavigationContainerRef} from '@react-navigation/native';
import {memo, useEffect} from 'react';
import {Platform} from 'react-native';
import {enableScreens} from 'react-native-screens';
import {useAppData} from '../providers/AppDataProvider';
import ChinesePage from '../screens/ChinesePage';
import EthiopianPage from '../screens/EthiopianPage';
import MatchPage from '../screens/MatchPage';
import NumerologyPage from '../screens/NumerologyPage';
import PreferencesPage from '../screens/PreferencesPage';
import SavedPage from '../screens/SavedPage';
import TodayPage from '../screens/TodayPage';
import {COLORS} from '../utils/constants';
import TabBar from './TabBar';
import TabLayout from './TabLayout';

// Phones detach inactive tabs by default. In a browser they would stay focusable.
if (Platform.OS === 'web') {
    enableScreens();
}

const Tab = createBottomTabNavigator();

const NAVIGATION_THEME = {...DarkTheme, colors: {...DarkTheme.colors, background: COLORS.ink}};

const renderTabBar = props => <TabBar {...props} />;

const renderScreenLayout = ({children}) => <TabLayout>{children}</TabLayout>;

const TabNavigator = () => {
    const navigationRef = useNavigationContainerRef();
    const {reminderService} = useAppData();

    useEffect(() => {
        let reminderTapCount = 0;

        return reminderService.subscribeToOpen(() => {
            reminderTapCount += 1;
            navigationRef.navigate('today', {reminderTapCount});
        });
    }, [navigationRef, reminderService]);

    return (
        <NavigationContainer
            ref={navigationRef}
            theme={NAVIGATION_THEME}
            documentTitle={{enabled: false}}>
            <Tab.Navigator
                tabBar={renderTabBar}
                screenLayout={renderScreenLayout}
                screenOptions={{headerShown: false}}>
                <Tab.Screen name="today" component={TodayPage} />
                <Tab.Screen name="ethiopian" getComponent={() => EthiopianPage} />
                <Tab.Screen name="numerology" getComponent={() => NumerologyPage} />
                <Tab.Screen name="match" getComponent={() => MatchPage} />
                <Tab.Screen name="chinese" getComponent={() => ChinesePage} />
                <Tab.Screen name="saved" getComponent={() => SavedPage} />
                <Tab.Screen name="settings" getComponent={() => PreferencesPage} />
            </Tab.Navigator>
        </NavigationContainer>
    );
};

export default memo(TabNavigator);
